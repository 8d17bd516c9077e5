export interface Progress {
  start: (label: string, totalCount: number) => void;
  advance: (count: number) => void;
}

export interface ChangeCounts {
  added: number;
  changed: number;
  unchanged: number;
}

/** The pending changes to one kind of record. */
export interface ImportStep {
  name: string;
  counts: ChangeCounts;
  write: (progress: Progress) => Promise<void>;
}

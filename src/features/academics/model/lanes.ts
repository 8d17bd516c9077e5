/** `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

interface Lane {
  laneIndex: number;
  /** The number of lanes that the interval's group of overlaps needs. */
  laneCount: number;
}

/** Groups intervals that overlap directly or through others. */
const groupOverlaps = <Item extends Interval>(sortedIntervals: Item[]) => {
  const groups: Item[][] = [];
  for (const interval of sortedIntervals) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({end}) => end > interval.start)) {
      lastGroup.push(interval);
    } else {
      groups.push([interval]);
    }
  }
  return groups;
};

const assignGroupLanes = <Item extends Interval>(group: Item[]) => {
  const laneEnds: number[] = [];
  const assignedIntervals = group.map(interval => {
    const freeIndex = laneEnds.findIndex(end => end <= interval.start);
    const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
    laneEnds[laneIndex] = interval.end;
    return {...interval, laneIndex};
  });
  return assignedIntervals.map(interval => ({
    ...interval,
    laneCount: laneEnds.length,
  }));
};

/** Puts overlapping intervals side by side, in as few lanes as possible. */
export const assignLanes = <Item extends Interval>(
  intervals: Item[],
): (Item & Lane)[] =>
  groupOverlaps([...intervals].sort((a, b) => a.start - b.start)).flatMap(
    assignGroupLanes,
  );

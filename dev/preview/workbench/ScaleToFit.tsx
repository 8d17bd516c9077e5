import type {ReactNode} from 'react';

interface ScaleToFitProps {
  /** One element, which reads the `--scale` CSS property. */
  children: ReactNode;
}

const observeSize = (container: HTMLElement) => {
  const observer = new ResizeObserver(() => {
    const content = container.firstElementChild ?? container;
    const scale = Math.min(
      1,
      container.clientWidth / content.clientWidth,
      container.clientHeight / content.clientHeight,
    );
    container.style.setProperty('--scale', String(scale));
  });
  observer.observe(container);
  return () => observer.disconnect();
};

export const ScaleToFit = ({children}: ScaleToFitProps) => (
  <main ref={observeSize}>{children}</main>
);

import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function List({ emptyText, children }: { emptyText: string; children: ReactElement[] }): ReactElement {
  return children.length > 0 ? <ul>{children}</ul> : <small>{emptyText}</small>;
}

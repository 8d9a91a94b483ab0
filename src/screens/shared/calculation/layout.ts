import type { ReactNode } from 'react';

/** What surrounds a calculator: its own screen's header, or the Calculate tab's selectors. */
export interface CalculatorLayout {
  header: ReactNode;
  hero?: ReactNode;
  /** Rendered above the result. */
  kindSelector?: ReactNode;
}

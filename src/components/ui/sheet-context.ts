import { createContext, type ReactNode } from 'react';

export interface SheetContainerProps {
  /** The accessibility label. */
  label: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  fullHeight: boolean;
  dismissible: boolean;
}

/** The desktop shell provides `dialog`. */
export const SheetPresentationContext = createContext<'sheet' | 'dialog'>(
  'sheet',
);

export const IsInBottomSheetContext = createContext(false);

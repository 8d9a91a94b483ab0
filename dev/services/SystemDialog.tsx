import type { ReactNode } from 'react';

interface SystemDialogProps {
  title: string;
  closeLabel: string;
  onClose(): void;
  children: ReactNode;
}

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a dialog that the phone's operating system presents over the app. */
export function SystemDialog({ title, closeLabel, onClose, children }: SystemDialogProps) {
  return (
    <dialog
      ref={showDialog}
      className="preview-panel system-dialog"
      aria-label={title}
      onClose={onClose}
    >
      <h2>{title}</h2>
      {children}
      <button onClick={onClose}>{closeLabel}</button>
    </dialog>
  );
}

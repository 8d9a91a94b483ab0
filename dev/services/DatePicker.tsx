import { useState, type SyntheticEvent } from 'react';

import type { DatePickerProps } from '../../src/services/platform/views';
import { throwIfFaultActive } from './simulateFaults';
import { SystemDialog } from './SystemDialog';

export function DatePicker({ value, maxDate, onSelect, onCancel }: DatePickerProps) {
  const [date, setDate] = useState(value);
  throwIfFaultActive('renderError');

  function submitDate(event: SyntheticEvent) {
    event.preventDefault();
    onSelect(date);
  }

  return (
    <SystemDialog title="Date picker" closeLabel="Cancel" onClose={onCancel}>
      <form onSubmit={submitDate}>
        <input
          type="date"
          aria-label="Date"
          required
          min="1900-01-01"
          max={maxDate}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
        <button>OK</button>
      </form>
    </SystemDialog>
  );
}

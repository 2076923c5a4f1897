import { useState } from 'react';
import type { IconName } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import type { Accent } from '../theme';

interface Props<T> {
  label: string;
  icon: IconName;
  accent: Accent;
  note?: string;
  options: readonly T[];
  nameOf(option: T): string;
  chosen: T[];
  /** The sheet stays open, and each press ticks or unticks. */
  multiple?: boolean;
  onPick(option: T): Promise<void>;
}

/** A setting that shows its value and opens a sheet of the others. */
export function OptionRow<T>({ label, icon, accent, note, options, nameOf, chosen, multiple, onPick }: Props<T>) {
  const [open, setOpen] = useState(false);
  const detail = chosen.map(nameOf).join(', ');
  return (
    <>
      <Row label={label} icon={icon} accent={accent} detail={detail} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Section note={note}>
            {options.map((option) => (
              <Row
                key={String(option)}
                role={multiple ? 'checkbox' : 'radio'}
                checked={chosen.includes(option)}
                label={nameOf(option)}
                onPress={() => onPick(option).then(() => multiple || setOpen(false))}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

import { readTypedDate, useText, writeTypedDate } from '@fleet/client';
import { isServiceDate, type ServiceDate } from '@fleet/contracts';
import { ActionIcon, Loader, Popover, TextInput, type TextInputProps } from '@mantine/core';
import { IconCalendar } from '@tabler/icons-react';
import { lazy, Suspense, useState, type ReactNode, type Ref } from 'react';
import { kitMessages } from '../messages';

const DayPicker = lazy(async () => ({ default: (await import('./DayPicker')).DayPicker }));

export interface DateBoxProps extends Omit<TextInputProps, 'value' | 'onChange' | 'min'> {
  ref?: Ref<HTMLInputElement>;
  value: string;
  /** Gets a service date, or else the text as it was typed, for a form's rule to refuse. */
  onChange: (value: string) => void;
  min?: ServiceDate;
}

/** The browser's own date input follows the browser's language and order, and refuses Arabic digits. */
export function DateBox({ value, onChange, min, ...props }: DateBoxProps): ReactNode {
  const t = useText(kitMessages);
  const [typed, setTyped] = useState<string | null>(null);
  const [opened, setOpened] = useState(false);
  const date = isServiceDate(value) ? value : null;
  const calendar = (
    <Popover
      trapFocus
      returnFocus
      position="bottom-end"
      shadow="lg"
      radius="md"
      opened={opened}
      onChange={setOpened}
    >
      <Popover.Target>
        <ActionIcon
          variant="subtle"
          color="gray"
          aria-label={t('pickDay')}
          onClick={() => setOpened(!opened)}
        >
          <IconCalendar size={16} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <Suspense fallback={<Loader size="sm" color="gray" />}>
          <DayPicker
            value={date}
            min={min}
            onPick={(picked) => {
              onChange(picked);
              setOpened(false);
            }}
          />
        </Suspense>
      </Popover.Dropdown>
    </Popover>
  );
  return (
    <TextInput
      {...props}
      autoComplete="off"
      placeholder={t('datePattern')}
      rightSection={calendar}
      value={typed ?? (date ? writeTypedDate(date) : value)}
      onChange={({ currentTarget: { value: text } }) => {
        setTyped(text);
        onChange(readTypedDate(text) ?? text);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}

/** For a filter, which keeps its date until another whole one is typed or picked. */
export function DateFilter({ onChange, ...props }: DateBoxProps): ReactNode {
  return <DateBox w={150} {...props} onChange={(text) => isServiceDate(text) && onChange(text)} />;
}

import { type ReactNode, useState } from 'react';

import { type IconName, IconTile, type Option, OptionSheet, Row } from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { runDeviceOperation } from '../../../workflows/context';

interface PreferenceRowProps<Value> {
  title: string;
  icon: IconName;
  options: Option<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<void>;
}

/** A preference of this phone, which takes effect as soon as it is chosen. */
export function PreferenceRow<Value>({
  title,
  icon,
  options,
  value,
  onSave,
}: PreferenceRowProps<Value>): ReactNode {
  const runCommand = useCommand();
  const [isPicking, setIsPicking] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsPicking(false);
    void runCommand(() => runDeviceOperation('storageFailed', () => onSave(selectedValue)));
  }

  return (
    <>
      <Row
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        leading={<IconTile icon={icon} tone="secondary" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[value]}
          onSelect={selectValue}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

import { type Action, ActionSheet } from '../components/ui/ActionSheet';
import { type ConfirmOptions, ConfirmSheet } from '../components/ui/ConfirmSheet';
import { DateTimeSheet } from '../components/ui/DateTimeSheet';
import {
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalTime,
  parseLocalDate,
  parseLocalDateTime,
  toLocalDate,
  toLocalDateTime,
} from '../core/dates';
import type { OverlayState } from '../state/overlayStore';
import { useLocalization } from './useLocalization';
import { useRuntime } from './useRuntime';

interface Dialogs {
  openDialog: OverlayState['openDialog'];
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
  /** Runs the chosen action after the sheet has closed. A `false` entry is left out. */
  showActions: (title: string, actions: (Action | false)[], message?: string) => void;
  pickDate: (title: string, date: LocalDate) => Promise<LocalDate | null>;
  pickTime: (title: string, time: LocalTime) => Promise<LocalTime | null>;
}

// A date without a daylight-saving change, so that every time of day exists.
const TIME_PICKER_DATE = '2024-01-15';

export function useDialogs(): Dialogs {
  const { overlayStore, device } = useRuntime();
  const { t, formatter } = useLocalization();
  const { openDialog } = overlayStore.getState();

  async function confirm(options: ConfirmOptions): Promise<boolean> {
    return (await openDialog<boolean>((close) => <ConfirmSheet {...options} onClose={close} />)) ?? false;
  }

  function pickInstant(title: string, mode: 'date' | 'time', value: Date): Promise<Date | null> {
    const { localeTag, firstWeekday, uses24HourClock } = formatter;
    const options = { mode, value, localeTag, firstWeekday, uses24HourClock };
    const picker = device.dateTimePicker;
    if (picker.kind === 'dialog') return picker.open(options);
    return openDialog<Date>((close) => (
      <DateTimeSheet title={title} Picker={picker.Picker} options={options} onClose={close} />
    ));
  }

  return {
    openDialog,
    confirm,
    confirmDiscard: () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    showActions(title, actions, message) {
      const visibleActions = actions.filter((action) => action !== false);
      void openDialog<Action>((close) => (
        <ActionSheet title={title} message={message} actions={visibleActions} onClose={close} />
      )).then((action) => action?.onPress());
    },
    async pickDate(title, date) {
      const instant = await pickInstant(title, 'date', parseLocalDate(date));
      return instant && toLocalDate(instant);
    },
    async pickTime(title, time) {
      const instant = await pickInstant(
        title,
        'time',
        parseLocalDateTime(joinDateTime(TIME_PICKER_DATE, time)),
      );
      return instant && getTimePart(toLocalDateTime(instant));
    },
  };
}

import { FINISHES } from '@tcscan/contracts/seen';
import { convert } from '@tcscan/contracts/valuation';
import { dollarsOf } from '@tcscan/contracts/typed-amount';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Field,
  Icon,
  NumberField,
  Segmented,
  Select,
  Sheet,
  Switch,
  Tappable,
  Text,
} from '@/components/ui';
import { ConditionChooser } from '@/features/cards/ConditionChooser';
import { LANGUAGE_OPTIONS } from '@/features/cards/describe-copy';
import { useFindSettings } from '@/features/scan-result/finds';
import { useMoney } from '@/lib/money';
import { NO_SETTINGS, useRunSettings, type Place } from './run-settings';
import { SetSheet } from './SetSheet';

const FINISH_LABELS = { normal: 'Normal', foil: 'Foil', reverse: 'Reverse' };
const ANY = { value: null, label: 'Any' };
const FINISH_OPTIONS = [ANY, ...FINISHES.map((value) => ({ value, label: FINISH_LABELS[value] }))];

const idOf = (place: Place | null): string | null =>
  place && `${place.destination.kind} ${place.destination.id}`;

function FindFields(): ReactElement {
  const { from, sound } = useFindSettings();
  const money = useMoney();
  const { currency, perDollar } = money;
  const [typed, setTyped] = useState(
    from && (from.currency === currency ? from.amount : convert(dollarsOf(from), money)),
  );
  const isUnclear = (amount: number | null): boolean => amount !== null && !(amount > 0);

  function change(amount: number | null): void {
    setTyped(amount);
    if (!isUnclear(amount))
      useFindSettings.setState({ from: amount === null ? null : { amount, currency, perDollar } });
  }

  return (
    <View className="gap-1 border-t border-rule pt-4">
      <NumberField
        asMoney
        label={`A find is worth at least (${currency})`}
        placeholder="Off"
        value={typed}
        onValue={change}
        error={isUnclear(typed) ? 'Enter an amount above 0, or leave it empty.' : undefined}
      />
      <Switch
        label="Chime for a find"
        value={sound}
        onChange={(on) => useFindSettings.setState({ sound: on })}
      />
    </View>
  );
}

interface RunSettingsSheetProps {
  /** Absent where the cards have a place already. */
  places?: Place[];
  onClose: () => void;
}

export function RunSettingsSheet({ places, onClose }: RunSettingsSheetProps): ReactElement {
  const { set, finish, language, condition, place } = useRunSettings();
  const [choosingSet, setChoosingSet] = useState(false);
  const change = useRunSettings.setState;
  return (
    <Sheet
      open
      onClose={onClose}
      title="Run settings"
      footer={
        <View className="flex-row gap-2">
          <Button label="Reset" variant="outline" onPress={() => change(NO_SETTINGS)} />
          <Button label="Done" className="grow" onPress={onClose} />
        </View>
      }
    >
      <Text variant="small" tone="soft">
        They hold for every card that follows. Set, finish and language settle doubt, and never
        overrule what a photo clearly shows.
      </Text>
      <View className="flex-row gap-2">
        <Field label="Set" className="flex-1">
          <Tappable
            aria-label={`Set: ${set?.name ?? ANY.label}`}
            onPress={() => setChoosingSet(true)}
            className="min-h-12 flex-row items-center justify-between gap-2 rounded-control border border-ink-soft bg-surface px-3"
          >
            <Text numberOfLines={1} className="shrink">
              {set?.name ?? ANY.label}
            </Text>
            <Icon icon={CaretDownIcon} size={14} tone="soft" weight="bold" />
          </Tappable>
        </Field>
        <Select
          label="Language"
          options={[ANY, ...LANGUAGE_OPTIONS]}
          value={language}
          onChange={(next) => change({ language: next })}
          className="flex-1"
        />
      </View>
      <Field label="Finish">
        <Segmented
          label="Finish"
          options={FINISH_OPTIONS}
          value={finish}
          onChange={(next) => change({ finish: next })}
        />
      </Field>
      <Field label="Condition">
        <ConditionChooser value={condition} onChange={(next) => change({ condition: next })} />
      </Field>
      {places && (
        <Select
          label="Add each card to"
          options={[
            { value: null, label: 'The list only' },
            ...places.map((each) => ({ value: idOf(each), label: each.name })),
          ]}
          value={idOf(place)}
          onChange={(id) => change({ place: places.find((each) => idOf(each) === id) ?? null })}
        />
      )}
      <FindFields />
      {choosingSet && <SetSheet onClose={() => setChoosingSet(false)} />}
    </Sheet>
  );
}

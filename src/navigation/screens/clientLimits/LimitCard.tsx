import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {LimitScale, LimitsForm} from 'src/clients/limitsForm';
import type {IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {PillSelector} from 'src/components/inputs/PillSelector';
import {Switch} from 'src/components/inputs/Switch';
import {Card} from 'src/components/layout/Card';
import {RowText} from 'src/components/rows/RowText';
import type {limitsText} from 'src/text/limits';
import type {Tone} from 'src/theme/palette';

type LimitCardProps = {
  control: Control<LimitsForm>;
  name: keyof LimitsForm;
  scale: LimitScale;
  text: typeof limitsText.speed;
  icon: IconName;
  tone: Tone;
};

/** One optional limit: a switch and, while it is on, an amount with its unit. */
export function LimitCard({
  control,
  name,
  scale,
  text,
  icon,
  tone,
}: LimitCardProps): ReactElement {
  const {field: isEnabled} = useController({
    control,
    name: `${name}.isEnabled`,
  });
  // The allowed range depends on the unit.
  const {field: unit} = useController({
    control,
    name: `${name}.unit`,
    rules: {deps: `${name}.amount`},
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={isEnabled.value ? tone : 'neutral'} />
        <RowText title={text.title} caption={text.caption} />
        <Switch
          label={text.title}
          isOn={isEnabled.value}
          onChange={isEnabled.onChange}
        />
      </View>
      {isEnabled.value && (
        <FormTextField
          control={control}
          name={`${name}.amount`}
          label={text.amountLabel}
          hint={text.hint}
          inputMode="decimal"
          trailing={
            <PillSelector
              label={text.unitLabel}
              options={[
                {value: 'small', label: scale.smallUnit},
                {value: 'large', label: scale.largeUnit},
              ]}
              value={unit.value}
              onChange={unit.onChange}
            />
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  header: {flexDirection: 'row', alignItems: 'center', gap: 14},
});

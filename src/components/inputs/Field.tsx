import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';

type FieldProps = {
  label: string;
  /** For the input's `aria-labelledby`. */
  labelId?: string;
  children: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  ref?: Ref<View>;
};

/** Puts a label above an input, and its hint or error below. */
export function Field({
  label,
  labelId,
  children,
  hint,
  errorMessage,
  ref,
}: FieldProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText id={labelId} variant="label">
        {label}
      </AppText>
      {children}
      <View aria-live="polite">
        {errorMessage ? (
          <Caption role="alert" color="error">
            {errorMessage}
          </Caption>
        ) : (
          hint !== undefined && <Caption>{hint}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {PillRow} from 'src/components/buttons/PillRow';
import {ActionIcon} from 'src/components/icons/ActionIcon';
import type {IconName} from 'src/components/icons/Icon';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import {commonText} from 'src/text/common';
import {TONES} from 'src/theme/palette';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type NoticeProps = {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  /** An error code, for looking up in the manual. */
  code?: string;
  icon?: IconName;
  isPending?: boolean;
  /** Pills of the `primary` or `inset` variant. */
  actions?: ReactNode;
  onDismiss?: () => void;
};

/** Screen readers announce each change of the text, so keep it steady. */
export function Notice({
  tone,
  title,
  message,
  code,
  icon = DEFAULT_ICONS[tone],
  isPending = false,
  actions,
  onDismiss,
}: NoticeProps): ReactElement {
  return (
    <Card color={TONES[tone].container} style={styles.notice}>
      <ActionIcon
        icon={icon}
        size={22}
        color={TONES[tone].foreground}
        isPending={isPending}
      />
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}>
          <AppText variant="row" style={onDismiss && styles.dismissibleTitle}>
            {title}
          </AppText>
          {message !== undefined && <Caption color="text">{message}</Caption>}
          {code !== undefined && (
            <AppText variant="code" color="secondaryText">
              {code}
            </AppText>
          )}
        </View>
        {actions ? <PillRow style={styles.actions}>{actions}</PillRow> : null}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton
            icon="close"
            color="secondaryText"
            label={commonText.dismiss}
            onPress={onDismiss}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  content: {flex: 1},
  text: {gap: 3},
  dismissibleTitle: {marginRight: 28},
  actions: {marginTop: 8, marginBottom: -4},
  dismissButton: {position: 'absolute', top: 3, right: 3},
});

import type {ReactElement} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {Dialog} from 'react-native-paper';

import {Button} from 'src/components/buttons/Button';
import type {IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {AppText} from 'src/components/text/AppText';
import {useIsMotionReduced} from 'src/hooks/useIsMotionReduced';
import type {ErrorCode} from 'src/services/appError';
import {commonText} from 'src/text/common';
import {RADII} from 'src/theme/metrics';
import {usePalette} from 'src/theme/theme';

import {ErrorNotice} from './ErrorNotice';

type ConfirmDialogProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** While pending, the dialog cannot be cancelled. */
  isPending?: boolean;
  errorCode?: ErrorCode | null;
};

/**
 * Visible while mounted. Modal gives the dialog a window of its own, which
 * confines TalkBack to it and receives hardware back; Paper's Portal does not
 * confine TalkBack.
 */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isPending = false,
  errorCode = null,
}: ConfirmDialogProps): ReactElement {
  const palette = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const cancelUnlessPending = (): void => {
    if (!isPending) {
      onCancel();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={cancelUnlessPending}>
      <Dialog
        visible
        onDismiss={cancelUnlessPending}
        style={[styles.dialog, {backgroundColor: palette.dialog}]}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <IconTile
              isRound
              icon={icon}
              size={56}
              tone={isDestructive ? 'error' : 'warning'}
            />
            <AppText
              role="heading"
              variant="section"
              isCentered
              style={styles.title}>
              {title}
            </AppText>
            <AppText color="secondaryText" isCentered style={styles.message}>
              {message}
            </AppText>
          </View>
          <ErrorNotice errorCode={errorCode} />
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isPending={isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="text"
              isDisabled={isPending}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '94%',
    marginVertical: 0,
    borderRadius: RADII.card,
  },
  // Overrides the margin that Dialog gives its first child.
  scroll: {marginTop: 0},
  content: {gap: 20, paddingHorizontal: 20, paddingTop: 24, paddingBottom: 10},
  text: {alignItems: 'center'},
  title: {alignSelf: 'stretch', marginTop: 14},
  message: {alignSelf: 'stretch', marginTop: 6},
  buttons: {gap: 4},
});

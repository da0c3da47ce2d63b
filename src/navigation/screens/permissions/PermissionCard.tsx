import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from 'src/components/icons/Icon';
import {IconTile} from 'src/components/icons/IconTile';
import {Card} from 'src/components/layout/Card';
import {AppText} from 'src/components/text/AppText';
import {Caption} from 'src/components/text/Caption';
import type {PermissionStatus} from 'src/services/platformServices';
import {permissionText} from 'src/text/permissions';

type PermissionCardProps = {
  icon: IconName;
  title: string;
  purpose: string;
  status: PermissionStatus;
  /** Shown until the permission is granted. */
  action?: ReactNode;
};

export function PermissionCard({
  icon,
  title,
  purpose,
  status,
  action,
}: PermissionCardProps): ReactElement {
  return (
    <Card color="background" style={styles.card}>
      <IconTile icon={icon} />
      <View style={styles.content}>
        <View accessible aria-live="polite" style={styles.text}>
          <AppText variant="row">{title}</AppText>
          <Caption>{purpose}</Caption>
          {(status === 'denied' || status === 'blocked') && (
            <Caption color="warning">{permissionText[status]}</Caption>
          )}
        </View>
        {status === 'granted' ? (
          <View
            accessible
            role="img"
            aria-label={permissionText.labelAction(
              permissionText.granted,
              title,
            )}>
            <Icon name="check-circle" size={26} color="success" />
          </View>
        ) : (
          action
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  text: {flexBasis: 140, flexGrow: 1, flexShrink: 1, gap: 2},
});

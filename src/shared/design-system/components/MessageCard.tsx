import {StyleSheet} from 'react-native';

import {SPACE, type Tone} from '../tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: {label: string; onPress: () => void};
}

/** An empty or error state. */
export const MessageCard = ({
  icon,
  title,
  message,
  tone = 'gray',
  action,
}: MessageCardProps) => (
  <Card style={styles.card}>
    <IconTile icon={icon} tone={tone} size={56} />
    <AppText role="heading" variant="heading3" isCentered style={styles.text}>
      {title}
    </AppText>
    <AppText
      variant="bodySmall"
      color="secondary"
      isCentered
      style={styles.text}>
      {message}
    </AppText>
    {action && <Button variant="tinted" isCompact {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: SPACE.xl},
  text: {alignSelf: 'stretch'},
});

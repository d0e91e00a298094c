import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii } from '@/theme/tokens';

/** Two players in the middle of a round. It takes the height that the form leaves. */
export default function WelcomeIllustration({ isCompact }: { isCompact: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const border = { borderColor: colors.background };
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.canvas}>
        <View style={[styles.card, styles.guesserCard, border]}>
          <Image source={require('@/assets/welcome-guesser.png')} alt="" style={styles.portrait} />
        </View>
        <View style={[styles.card, styles.actorCard, border]}>
          <Image source={require('@/assets/welcome-actor.png')} alt="" style={styles.portrait} />
        </View>
        <View style={[styles.guess, { backgroundColor: colors.secondary }]}>
          <AppText
            variant={isCompact ? 'labelSmall' : 'titleMedium'}
            color="onSecondary"
            allowFontScaling={false}
            numberOfLines={1}
          >
            Is it… a penguin?
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
  canvas: { flex: 1, maxHeight: 296, aspectRatio: 1.15 },
  card: {
    position: 'absolute',
    width: '52%',
    height: '78%',
    borderWidth: 4,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  guesserCard: { top: '2%', left: '2%', transform: [{ rotate: '-7deg' }] },
  actorCard: { top: '17%', right: '2%', transform: [{ rotate: '6deg' }] },
  portrait: { flex: 1 },
  guess: {
    position: 'absolute',
    bottom: 0,
    right: '38%',
    paddingHorizontal: '5%',
    paddingVertical: '3%',
    borderRadius: radii.pill,
    transform: [{ rotate: '-3deg' }],
  },
});

import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import BrowseTab from '@/components/discovery/browse-tab';
import DiscoverTabs, { type DiscoverTab } from '@/components/discovery/discover-tabs';
import SparksTab from '@/components/discovery/sparks-tab';
import SwipeTab from '@/components/discovery/swipe-tab';
import RoundIconButton from '@/components/ui/round-icon-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useCandidates } from '@/hooks/use-candidates';
import { useSparks } from '@/hooks/use-sparks';

export default function DiscoverScreen(): ReactNode {
  const router = useRouter();
  const candidates = useCandidates();
  const sparks = useSparks();
  const [selectedTab, setSelectedTab] = useState<DiscoverTab>('Swipe');

  return (
    <SafeScreen hasBottomInset={false} style={styles.screen}>
      <ScreenHeader title="Discover">
        <RoundIconButton icon="tune-variant" label="Preferences" onPress={() => router.navigate('/preferences')} />
      </ScreenHeader>
      <DiscoverTabs selectedTab={selectedTab} sparkCount={sparks.totalCount} onSelect={setSelectedTab} />
      {selectedTab === 'Swipe' && <SwipeTab candidates={candidates} />}
      {selectedTab === 'Browse' && <BrowseTab candidates={candidates} />}
      {selectedTab === 'Sparks' && <SparksTab onStartSwiping={() => setSelectedTab('Swipe')} />}
    </SafeScreen>
  );
}

// A swiped card moves past the screen's edges.
const styles = StyleSheet.create({ screen: { overflow: 'hidden' } });

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { TopicGrid } from '../../components/guide/TopicGrid';
import { IconDisc } from '../../components/IconDisc';
import { LinkCard } from '../../components/LinkCard';
import { Screen, screenContentStyle } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useGuide } from '../../hooks/useGuide';
import { brandColors } from '../../theme';
import { FlagsNotice } from './components/FlagsNotice';

export const SafetyScreen = observer(function SafetyScreen() {
  const guide = useGuide();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={screenContentStyle}>
        <ScreenTitle title="Safety" subtitle="Works without signal" />
        <FlagsNotice />
        <LinkCard
          icon={
            <IconDisc
              icon="phone"
              color={brandColors.onHeader}
              fill={brandColors.closure}
            />
          }
          title={'Emergency? Call\u00A0000'}
          text="See your location to read out"
          onPress={() => navigation.navigate('Emergency')}
        />
        <TopicGrid articles={guide.articles} />
        <LinkCard
          icon={<IconDisc icon="information-outline" />}
          title="About Flagside"
          text="Limits, privacy and credits"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollView>
    </Screen>
  );
});

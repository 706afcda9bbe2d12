import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GuideLink } from '../domain/guideLinks';
import type { LocalDate } from '../domain/localTime';

export type BeachTab = 'overview' | 'conditions' | 'hazards';

export type TabParamList = {
  Nearby: undefined;
  Map: undefined;
  Search: undefined;
  Saved: undefined;
  Safety: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `date` is the day of a Future patrol search. */
  BeachDetail: { beachId: string; tab?: BeachTab; date?: LocalDate };
  Article: GuideLink;
  Emergency: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

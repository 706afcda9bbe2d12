import { useMemo, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_BAR_HEIGHT } from '../../components/HeaderBar';
import { MIN_TITLE_HEIGHT } from './components/BeachTitle';

/** The scroll offsets between which the bar fades in, before the title meets it. */
const BAR_FADE_RANGE = [16, 72];

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface CollapsingHeader {
  scrollViewRef: RefObject<ScrollView | null>;
  pictureStyle: Animated.WithAnimatedValue<ViewStyle>;
  barOpacity: Animated.AnimatedInterpolation<number>;
  onScroll(event: ScrollEvent): void;
  onTitleLayout(event: LayoutChangeEvent): void;
  /** Measures everything above the tabs. */
  onHeaderLayout(event: LayoutChangeEvent): void;
  /** Shows a new tab from its top, without expanding a collapsed header. */
  scrollBackToTabs(): void;
}

/**
 * The scroll view starts under the bar, so that its tabs can stick there. The
 * picture lies behind both and follows the scroll position.
 */
export function useCollapsingHeader(): CollapsingHeader {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const tabsOffset = useRef(0);
  const [scrollY] = useState(() => new Animated.Value(0));
  const [titleHeight, setTitleHeight] = useState(MIN_TITLE_HEIGHT);
  const height = insets.top + HEADER_BAR_HEIGHT + titleHeight;

  return useMemo(() => {
    // Pulling down stretches the picture; scrolling up moves it away.
    const inputRange = [-height, 0, height];
    const transform = [
      {
        translateY: scrollY.interpolate({
          inputRange,
          outputRange: [height / 2, 0, -height],
        }),
      },
      { scale: scrollY.interpolate({ inputRange, outputRange: [2, 1, 1] }) },
    ];
    return {
      scrollViewRef,
      pictureStyle: { height, transform },
      barOpacity: scrollY.interpolate({
        inputRange: BAR_FADE_RANGE,
        outputRange: [0, 1],
        extrapolate: 'clamp',
      }),
      onScroll: Animated.event(
        [{ nativeEvent: { contentOffset: { y: scrollY } } }],
        {
          useNativeDriver: true,
          listener: (event: ScrollEvent) => {
            scrollOffset.current = event.nativeEvent.contentOffset.y;
          },
        },
      ),
      onTitleLayout: (event) => setTitleHeight(event.nativeEvent.layout.height),
      onHeaderLayout: (event) => {
        tabsOffset.current = event.nativeEvent.layout.height;
      },
      scrollBackToTabs: () => {
        if (scrollOffset.current > tabsOffset.current) {
          scrollViewRef.current?.scrollTo({
            y: tabsOffset.current,
            animated: false,
          });
        }
      },
    };
  }, [height, scrollY]);
}

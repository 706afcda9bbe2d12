import type { ForecastPoint } from '../../../api/generated';
import type { IconName } from '../../../components/Icon';
import {
  getSymbol,
  type WeatherSymbol,
} from '../../../domain/conditions/weather';
import type { ColorRole } from '../../../theme';

export interface WeatherIcon {
  name: IconName;
  color: ColorRole;
}

const DAY_ICONS: Record<WeatherSymbol, WeatherIcon> = {
  clear: { name: 'weather-sunny', color: 'chartAccent' },
  mostlyClear: { name: 'weather-sunny', color: 'chartAccent' },
  partlyCloudy: { name: 'weather-partly-cloudy', color: 'chartAccent' },
  overcast: { name: 'weather-cloudy', color: 'textSecondary' },
  fog: { name: 'weather-fog', color: 'textSecondary' },
  drizzle: { name: 'weather-rainy', color: 'primary' },
  showers: { name: 'weather-partly-rainy', color: 'primary' },
  rain: { name: 'weather-rainy', color: 'primary' },
  heavyShowers: { name: 'weather-pouring', color: 'primary' },
  heavyRain: { name: 'weather-pouring', color: 'primary' },
  snow: { name: 'weather-snowy', color: 'primary' },
  thunderstorm: { name: 'weather-lightning', color: 'hazardHigh' },
};

const NIGHT_ICONS: Partial<Record<WeatherSymbol, WeatherIcon>> = {
  clear: { name: 'weather-night', color: 'textSecondary' },
  mostlyClear: { name: 'weather-night', color: 'textSecondary' },
  partlyCloudy: { name: 'weather-night-partly-cloudy', color: 'textSecondary' },
  showers: DAY_ICONS.rain,
};

const UNKNOWN_ICON: WeatherIcon = { name: 'minus', color: 'textSecondary' };

export function getDayIcon(symbol: WeatherSymbol | null): WeatherIcon {
  return symbol === null ? UNKNOWN_ICON : DAY_ICONS[symbol];
}

export function getHourIcon(point: ForecastPoint): WeatherIcon {
  const symbol = getSymbol(point);
  const nightIcon = symbol && point.isDay === false && NIGHT_ICONS[symbol];
  return nightIcon || getDayIcon(symbol);
}

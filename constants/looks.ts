import type {Kind, Mood, Weather} from '@/domain/records/schemas';

type Look = {label: string; icon: string; color?: string};

// Icons are Material Design Icons, by name.
export const MOOD_LOOKS = {
  happy: {label: 'Happy', color: '#F5C518', icon: 'emoticon-happy-outline'},
  excited: {
    label: 'Excited',
    color: '#FF8A2B',
    icon: 'emoticon-excited-outline',
  },
  grateful: {label: 'Grateful', color: '#7CC242', icon: 'hand-heart-outline'},
  calm: {label: 'Calm', color: '#2EC4B6', icon: 'leaf'},
  proud: {label: 'Proud', color: '#A66BF0', icon: 'medal-outline'},
  loved: {label: 'Loved', color: '#FF7EB6', icon: 'heart-outline'},
  nostalgic: {label: 'Nostalgic', color: '#B98A62', icon: 'filmstrip'},
  tired: {label: 'Tired', color: '#8A949E', icon: 'sleep'},
  bored: {label: 'Bored', color: '#D6D2B0', icon: 'emoticon-neutral-outline'},
  anxious: {
    label: 'Anxious',
    color: '#8F9420',
    icon: 'emoticon-confused-outline',
  },
  sad: {label: 'Sad', color: '#4A90E8', icon: 'emoticon-sad-outline'},
  angry: {label: 'Angry', color: '#F0504A', icon: 'emoticon-angry-outline'},
  lonely: {label: 'Lonely', color: '#B9C2F5', icon: 'weather-night'},
} as const satisfies Record<Mood, Look>;

export const WEATHER_LOOKS = {
  sunny: {label: 'Sunny', icon: 'weather-sunny'},
  cloudy: {label: 'Cloudy', icon: 'weather-cloudy'},
  rainy: {label: 'Rainy', icon: 'weather-pouring'},
  snowy: {label: 'Snowy', icon: 'weather-snowy'},
  windy: {label: 'Windy', icon: 'weather-windy'},
  foggy: {label: 'Foggy', icon: 'weather-fog'},
} as const satisfies Record<Weather, Look>;

export const KIND_LOOKS = {
  moment: {label: 'Moment', icon: 'map-marker-outline'},
  stay: {label: 'Stay', icon: 'bed-outline'},
  walk: {label: 'Walk', icon: 'walk'},
  city: {label: 'City', icon: 'city-variant-outline'},
} as const satisfies Record<Kind, Look>;

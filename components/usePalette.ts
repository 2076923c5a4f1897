import { useColorScheme } from 'react-native';
import { themeSetting } from '@/lib/features/settings/settings';
import { palettes } from './theme';

export function useScheme() {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = themeSetting.useValue();
  return chosen === 'system' ? system : chosen;
}

export const usePalette = () => palettes[useScheme()];

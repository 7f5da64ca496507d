import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { IconButton } from './ui/icon-button';

export function BackButton(): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      onPress={() => navigation.goBack()}
      className="-ml-2"
    />
  );
}

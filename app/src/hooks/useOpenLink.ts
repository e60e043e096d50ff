import { useLinkTo } from '@react-navigation/native';

/** Opens a notice's path. One that this version of the app has no screen for opens the inbox. */
export function useOpenLink(): (link: string) => void {
  const linkTo = useLinkTo();
  return (link) => {
    try {
      linkTo(link);
    } catch {
      linkTo('/inbox');
    }
  };
}

import { useProfiles } from './profile-context';

function getFirstName(name: string): string {
  return name.split(/\s/)[0] ?? name;
}

/** Returns a function that gives a profile's first name, or its full name when two share the first. */
export function useShortName(): (profileId: string) => string {
  const { activeProfiles } = useProfiles();

  return (profileId) => {
    const name = activeProfiles.find(({ id }) => id === profileId)?.name ?? '';
    const firstName = getFirstName(name);
    const isAmbiguous = activeProfiles.some(
      (profile) => profile.id !== profileId && getFirstName(profile.name) === firstName,
    );
    return isAmbiguous ? name : firstName;
  };
}

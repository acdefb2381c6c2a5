/** The dog switcher. */
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { selectDog } from '@/lib/actions/dogs';
import { useRoster } from '@/lib/queries/roster';
import { attempt } from '@/lib/store';
import { size, usePalette } from '@/theme';

import { DogPortrait } from '../dogs/dog-portrait';
import { useAddDog } from '../dogs/use-add-dog';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Sheet } from '../ui/sheet';

export function DogSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { dogs, activeDogId } = useRoster();
  const addDog = useAddDog();
  const tick = <Check size={size.icon} color={usePalette().accent} />;
  const closing = (act: () => unknown) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title="Switch dog" onClose={onClose}>
      <RowCard>
        {dogs
          .filter(({ archived }) => !archived)
          .map(({ id, name, photoUri }) => (
            <Row
              key={id}
              role="radio"
              aria-checked={id === activeDogId}
              title={name}
              lead={<DogPortrait photo={photoUri} />}
              trail={id === activeDogId ? tick : null}
              onPress={closing(() => attempt(selectDog(id)))}
            />
          ))}
        <Row title="Add a dog" icon={Plus} onPress={closing(addDog)} />
      </RowCard>
    </Sheet>
  );
}

/** The tune that was found in a song, under the choice of which part it comes from. */
import type { ReactElement } from 'react';
import { FoundTune, type FoundProps } from '../../hum/screens/FoundTune';
import { PartPicker } from './PartPicker';

export function FoundMelody(props: FoundProps): ReactElement {
  const { path, original } = props.found;
  return (
    <>
      {path && original && (
        <PartPicker key={path} path={path} original={original} />
      )}
      <FoundTune {...props} />
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { FinishedScene, PlanScene, RestScene, SearchScene } from './scenes';

const SCENE_WIDTH = 200;
const SCENE_HEIGHT = 140;

const SCENES = {
  finished: FinishedScene,
  plan: PlanScene,
  rest: RestScene,
  search: SearchScene,
};

interface IllustrationProps {
  name: keyof typeof SCENES;
  width?: number;
}

/** A decorative drawing in the colours of the current theme. */
export function Illustration({ name, width = SCENE_WIDTH }: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * SCENE_HEIGHT) / SCENE_WIDTH}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Scene />
      </Svg>
    </View>
  );
}

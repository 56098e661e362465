import { COLORS } from '@basswood/config/tokens';
import type { Finish } from '@basswood/core/kernel';
import type { ComponentType } from '@basswood/core/records';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawComponent } from './component-drawing';

const FINISH_COLORS: Record<Finish, string> = { body: COLORS.card, trim: COLORS.wood, glass: COLORS.glass };
/** In layout points. */
const LINE_WIDTH = 0.7;

interface ComponentPictureProps {
  componentType: ComponentType;
  size: number;
}

export const ComponentPicture = memo(function ComponentPicture({
  componentType,
  size,
}: ComponentPictureProps): ReactElement {
  const drawing = drawComponent(componentType);
  const strokeWidth = (LINE_WIDTH * drawing.size) / size;
  return (
    <View aria-hidden>
      <Svg viewBox={drawing.viewBox} width={size} height={size}>
        {drawing.faces.map(({ path, finish, shade }, index) => (
          <Fragment key={index}>
            <Path d={path} fill={FINISH_COLORS[finish]} />
            <Path
              d={path}
              fill={COLORS.ink}
              fillOpacity={shade}
              stroke={COLORS.ink}
              strokeWidth={strokeWidth}
              strokeLinejoin="round"
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
});

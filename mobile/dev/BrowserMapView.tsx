import { type ReactElement, type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { categoryIcons } from '@/components/categoryIcons';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { MapScene } from '@/device/mapMessages';
import type { MapViewProps } from '@/device/mapView';
import { decodeOutline, OUTLINES } from '@/domain/countyOutlines';

import {
  type Cluster,
  clusterPins,
  createProjection,
  type Projection,
  type Size,
  type Viewport,
} from './mapProjection';

declare global {
  interface Window {
    /** Set by the screenshot harness, to make the next map that mounts stall or fail. */
    previewMapOutcome?: 'stalled' | 'failed';
  }
}

const TARGET_SIZE = 48;

function CountyShapes({ scene, project }: { scene: MapScene; project: Projection }): ReactElement {
  const { colors, county, userPosition } = scene;
  const userPoint = userPosition && project(userPosition);
  const outlines = [
    ...OUTLINES.filter((outline) => outline.county !== county),
    ...OUTLINES.filter((outline) => outline.county === county),
  ];
  return (
    <svg aria-hidden width="100%" height="100%" style={{ background: colors.water }}>
      {outlines.map((outline) => {
        const isChosen = county !== null && outline.county === county;
        const points = decodeOutline(outline).map(project);
        return (
          <polygon
            key={outline.polyline}
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill={isChosen ? colors.land : colors.neighborLand}
            stroke={isChosen ? colors.highlight : colors.boundary}
            strokeWidth={isChosen ? 1.5 : 1}
            strokeLinejoin="round"
          />
        );
      })}
      {userPoint && (
        <g transform={`translate(${userPoint.x} ${userPoint.y})`} fill={colors.highlight}>
          <circle r={26} opacity={0.2} />
          <circle r={8} stroke={colors.onMarker} strokeWidth={3} />
        </g>
      )}
    </svg>
  );
}

function Marker({
  cluster: { x, y, pins },
  scene: { colors, selectedPinId },
  onSelectPins,
}: { cluster: Cluster } & Pick<MapViewProps, 'scene' | 'onSelectPins'>): ReactElement {
  const [{ name, category }] = pins;
  const isCluster = pins.length > 1;
  const size = pins.some(({ id }) => id === selectedPinId) ? TARGET_SIZE : 34;
  const backgroundColor = isCluster ? colors.cluster : colors.pins[category];
  return (
    <Pressable
      role="button"
      aria-label={isCluster ? `${pins.length} places` : name}
      onPress={() => onSelectPins(pins.map(({ id }) => id))}
      style={[styles.target, { left: x - TARGET_SIZE / 2, top: y - TARGET_SIZE / 2 }]}
    >
      <View style={[styles.disc, { width: size, backgroundColor, borderColor: colors.onMarker }]}>
        {isCluster ? (
          <Text variant="caption" style={{ color: colors.onMarker }}>
            {pins.length}
          </Text>
        ) : (
          <Icon name={categoryIcons[category]} size={size * 0.55} color={colors.onMarker} />
        )}
      </View>
    </Pressable>
  );
}

function CountyMap({ scene, cameraRef, onSelectPins, onRendered }: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 390, height: 600 });
  const [viewport, setViewport] = useState<Viewport>({ center: null, magnification: 1 });
  const project = createProjection(scene, size, viewport);

  useEffect(onRendered, [onRendered]);
  useImperativeHandle(cameraRef, () => ({
    zoomIn: () => setViewport({ ...viewport, magnification: viewport.magnification * 2 }),
    zoomOut: () => setViewport({ ...viewport, magnification: viewport.magnification / 2 }),
    centerOn: (center) => setViewport({ center, magnification: 4 }),
  }));

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div style={{ position: 'absolute', inset: 0 }} onClick={() => onSelectPins([])}>
        <CountyShapes scene={scene} project={project} />
      </div>
      {clusterPins(scene.pins, project, TARGET_SIZE).map((cluster) => (
        <Marker
          key={cluster.pins[0].id}
          cluster={cluster}
          scene={scene}
          onSelectPins={onSelectPins}
        />
      ))}
    </View>
  );
}

/** Draws county outlines and pins without MapLibre. It has no roads, labels or gestures. */
export function BrowserMapView(props: MapViewProps): ReactNode {
  const { onError } = props;
  const [outcome] = useState(window.previewMapOutcome);
  useEffect(() => {
    if (outcome === 'failed') onError();
  }, [onError, outcome]);
  return outcome ? null : <CountyMap key={props.scene.county} {...props} />;
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    aspectRatio: 1,
    borderRadius: TARGET_SIZE,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { describeExtent, describeKind, describeState, nodeName } from '@/model/paths/path-label.util';
import type { NodeProgress, ShownChapter } from '@/model/paths/path.util';

import { HereDot, NodeDot } from './node-dot';
import { Rail, type Stretch } from './rail';

const POSTER_WIDTH = 48;
const KIND_COLORS = { required: 'accent', optional: 'quiet', recap: 'mixed' } as const;

function ChapterHeading({ chapter: { name, order }, stretch }: { chapter: ShownChapter; stretch: Stretch }) {
  return (
    <View style={styles.row}>
      <Rail above={stretch} />
      <Inline grow gap="xs" style={styles.heading}>
        {!name && <Icon name="lock" size={14} />}
        <Text role="heading" variant="caption" color="quiet" numberOfLines={2} style={styles.shrink}>
          Chapter {order} · {name ?? 'named when you get there'}
        </Text>
      </Inline>
    </View>
  );
}

interface NodeRowProps {
  progress: NodeProgress;
  /** The chapter that starts with this node. */
  opens?: ShownChapter;
  /** Nodes after "You are here"; negative before it. */
  fromHere: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function NodeRow({ progress, opens, fromHere, isFirst, isLast, onPress }: NodeRowProps) {
  const colors = useColors();
  const { title, kind, why } = progress.node;
  const { isFiller, isVeiled } = progress;
  const isHere = fromHere === 0;
  const isRequired = kind === 'required' && (!isFiller || isHere);
  const arriving = fromHere > 0 ? 'ahead' : 'behind';
  const leaving = fromHere < 0 ? 'behind' : 'ahead';
  const above = isFirst ? 'none' : arriving;
  const state = describeState(progress);

  return (
    <View>
      {opens && <ChapterHeading chapter={opens} stretch={above} />}
      <View style={styles.row}>
        <Rail above={above} below={isLast ? 'none' : leaving}>
          {isHere ? <HereDot /> : <NodeDot progress={progress} />}
        </Rail>
        <Touchable
          onPress={onPress}
          style={[
            styles.card,
            isRequired && { backgroundColor: isHere ? colors.accentGround : colors.group },
          ]}
        >
          <View style={styles.poster}>
            {isVeiled ? (
              <Icon name="visibility-off" />
            ) : (
              <Poster title={title} width={isRequired ? POSTER_WIDTH : 32} />
            )}
          </View>
          <Column grow style={styles.words}>
            <Text variant="caption" color={isFiller && !isHere ? 'filler' : KIND_COLORS[kind]}>
              {isHere ? 'You are here' : describeKind(progress).name}
              {!!state && (
                <Text variant="caption" color={progress.state === 'watched' ? 'canon' : 'quiet'}>
                  {` · ${state}`}
                </Text>
              )}
            </Text>
            <Text variant={isRequired ? 'strong' : 'small'} numberOfLines={3}>
              {nodeName(progress)}
            </Text>
            <Text variant="small" color="quiet">
              {describeExtent(progress)}
            </Text>
            {isFiller && progress.state === 'open' && (
              <Text variant="small" color="filler">
                {describeKind(progress).meaning}
              </Text>
            )}
            {!!why && fromHere >= 0 && (
              <Text variant="small" color="quiet" style={styles.why}>
                {why}
              </Text>
            )}
          </Column>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  heading: { paddingTop: 12, paddingBottom: space.xs, paddingLeft: space.xs },
  shrink: { flexShrink: 1 },
  card: {
    ...corners.group,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: 2,
    padding: space.sm,
  },
  poster: { width: POSTER_WIDTH, alignItems: 'center' },
  words: { gap: 1 },
  why: { fontStyle: 'italic' },
});

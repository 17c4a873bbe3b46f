import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/components/ui/motion';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { useReach } from '@/hooks/use-shield';
import type { ListEntry } from '@/model/list/list.model';
import type { WatchPath } from '@/model/paths/path.model';
import { chaptersOf, followPath } from '@/model/paths/path.util';

import { ChapterStrip } from './chapter-strip';
import { NodeRow } from './node-row';
import { NodeSheet } from './node-sheet';
import { OrderChoice } from './order-choice';
import { TimeLeft } from './time-left';

export function PathView({ path, entries }: { path: WatchPath; entries: ListEntry[] }) {
  const standings = new Map(entries.map((entry) => [entry.titleId, entry]));
  const progress = followPath(path.nodes, (titleId) => standings.get(titleId));
  const chapters = chaptersOf(path, useReach());
  const { nodes, here } = progress;
  const hereIndex = here ? nodes.findIndex(({ node }) => node === here) : nodes.length;
  const isWaiting = nodes.some(({ node, state }) => node.kind === 'required' && state === 'waiting');

  const list = useRef<FlashListRef<(typeof nodes)[number]>>(null);
  const animated = !useReducedMotion();
  // The node before the marker stays in view, to show where the viewer came from.
  const [startIndex] = useState(here && hereIndex > 2 ? hereIndex - 1 : undefined);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = nodes.find(({ node }) => node.id === openId);

  return (
    <>
      <TimeLeft progress={progress} />
      {path.hasStoryOrder && <OrderChoice path={path} />}
      {chapters.length > 1 && (
        <ChapterStrip
          chapters={chapters}
          currentId={here?.chapterId}
          onJump={({ start }) => list.current?.scrollToIndex({ index: start, animated })}
        />
      )}
      {!here && (
        <Notice
          tone="canon"
          icon="check-circle"
          message={`You're caught up. ${isWaiting ? "The rest hasn't aired yet." : 'Every required step is watched.'}`}
        />
      )}
      <View style={styles.frame}>
        <FlashList
          ref={list}
          data={nodes}
          initialScrollIndex={startIndex}
          keyExtractor={({ node }) => node.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <NodeRow
              progress={item}
              opens={chapters.find(({ start }) => start === index)}
              fromHere={index - hereIndex}
              isFirst={index === 0}
              isLast={index === nodes.length - 1}
              onPress={() => setOpenId(item.node.id)}
            />
          )}
        />
      </View>
      {open && <NodeSheet progress={open} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -space.md },
  content: { paddingLeft: space.sm, paddingRight: space.md, paddingBottom: space.lg },
});

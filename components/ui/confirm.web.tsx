import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useLayer } from '@/hooks/use-layer';

import { Button } from './button';
import type { Question } from './confirm';
import { Column, Inline } from './layout';
import { Text } from './text';

type OpenQuestion = Question & { resolve: (agreed: boolean) => void };

const useQuestion = create<{ open?: OpenQuestion }>(() => ({}));

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { open } = useQuestion();
  return open ? <Dialog open={open} /> : null;
}

function Dialog({ open }: { open: OpenQuestion }) {
  const colors = useColors();
  useLayer();
  const answer = (agreed: boolean) => {
    useQuestion.setState({ open: undefined });
    open.resolve(agreed);
  };
  return (
    <Modal transparent aria-label={open.title} onRequestClose={() => answer(false)}>
      <View style={[styles.frame, { backgroundColor: colors.scrim }]}>
        <Column
          role="alertdialog"
          aria-label={open.title}
          style={[styles.dialog, { backgroundColor: colors.panel }]}
        >
          <Text variant="heading">{open.title}</Text>
          <Text color="quiet">{open.message}</Text>
          <Inline wrap style={styles.answers}>
            <Button label="Cancel" variant="neutral" style={styles.answer} onPress={() => answer(false)} />
            <Button label={open.action} variant="danger" style={styles.answer} onPress={() => answer(true)} />
          </Inline>
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { ...corners.panel, width: '100%', maxWidth: 380, padding: space.lg },
  answers: { marginTop: space.md },
  answer: { flexGrow: 1 },
});

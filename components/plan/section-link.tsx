import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';

/** A section's action, which takes a thumb without making its heading taller than the others. */
export function SectionLink(props: ComponentProps<typeof Button>): ReactNode {
  return <Button look="plain" style={styles.link} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  link: { marginVertical: (theme.type.section.lineHeight - theme.size.touch) / 2, marginRight: -theme.space.sm },
}));

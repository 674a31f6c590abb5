import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header, Touchable } from '@/components/ui';
import { useAppNavigation, useMe } from '@/hooks';
import { useStyles, type Theme } from '@/theme';
import { NoticeBell } from './NoticeBell';
import { PersonAvatar } from './PersonAvatar';

interface TabHeaderProps {
  title: string;
  /** The tab's own IconButtons, which stand after the bell. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const me = useMe();
  return (
    <Header
      variant="tab"
      title={title}
      avatar={
        <Touchable
          label="Profile"
          onPress={() => navigation.navigate('Profile')}
          style={styles.profile}
        >
          <PersonAvatar person={me} size="sm" />
        </Touchable>
      }
      actions={
        <>
          <NoticeBell />
          {actions}
        </>
      }
    />
  );
}

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    profile: {
      width: sizes.touch,
      height: sizes.touch,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });

import {Children, Fragment, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {SectionHeader} from './SectionHeader';

/** A short, fixed set of rows in one card, separated by dividers. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  return (
    <View>
      {title && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2, gap: 0}});

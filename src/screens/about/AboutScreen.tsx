import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { version } from '../../../package.json';
import { Formula } from '../../component/page/Formula';
import { Page, Section } from '../../component/page/Page';
import { SEMIBOLD_FONT } from '../../component/theme/theme';
import { ABOUT_SECTIONS } from './aboutSections';

export function AboutScreen(): ReactElement {
  return (
    <Page>
      <Section title="Fieldloom" description={`Version ${version}`}>
        <Text variant="bodyLarge">
          Electric fields that you can move with a finger, for teaching and for
          exploring.
        </Text>
      </Section>
      {ABOUT_SECTIONS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          {entries.map(({ term, text, formula }) => (
            <Fragment key={text}>
              <Text variant="bodyLarge">
                {term ? <Text style={styles.term}>{term} </Text> : null}
                {text}
              </Text>
              {formula ? <Formula>{formula}</Formula> : null}
            </Fragment>
          ))}
        </Section>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ term: { fontFamily: SEMIBOLD_FONT } });

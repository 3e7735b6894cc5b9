import { markMatches } from '@/rules/search';

import { useStyles } from './MarkedText.styles';
import { Span, Text, type TextProps } from './Text';

interface MarkedTextProps extends TextProps {
  children: string;
  /** Folded search terms. */
  terms: readonly string[];
  mark?: 'highlight' | 'bold';
}

export function MarkedText({ children, terms, mark = 'highlight', ...rest }: MarkedTextProps) {
  const styles = useStyles();
  return (
    <Text {...rest}>
      {terms.length === 0
        ? children
        : markMatches(children, terms).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Span key={index} style={styles[mark]}>
                {text}
              </Span>
            ) : (
              text
            ),
          )}
    </Text>
  );
}

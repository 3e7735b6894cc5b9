import { View } from 'react-native';

import openFontLicense from '@/assets/open-font-license.json';
import { RowGroup } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { FONTS, type Font } from '@/constants/fonts';
import { useDisplayFont } from '@/hooks/useDisplayFont';
import { useGoBack } from '@/hooks/useGoBack';
import { useStyles } from '@/styles/licenses.styles';

function FontCredit({ font }: { font: Font }) {
  const styles = useStyles();
  return (
    <View style={styles.credit}>
      <Text variant="heading" fontFamily={useDisplayFont(font.id)}>
        {font.family}
      </Text>
      <Text variant="caption" color="secondary">
        {font.copyright}
      </Text>
    </View>
  );
}

export function LicensesScreen() {
  return (
    <Screen>
      <TopBar title="Font licenses" onLeave={useGoBack()} />
      <ScreenBody tabIndex={0}>
        <Text color="secondary">
          Each font is used under the SIL Open Font License 1.1, which follows in full.
        </Text>
        <RowGroup>
          {Object.values(FONTS).map((font) => (
            <FontCredit key={font.id} font={font} />
          ))}
        </RowGroup>
        {openFontLicense.map((paragraph) => (
          <Text key={paragraph} variant="caption" color="secondary">
            {paragraph}
          </Text>
        ))}
      </ScreenBody>
    </Screen>
  );
}

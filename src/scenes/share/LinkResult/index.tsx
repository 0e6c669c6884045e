import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import type {TitleCardContent} from 'drawing/titleCard';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';
import {radii, spacing} from 'theme';
import {ResultHeading} from '../ResultHeading';
import {TitleCardPreview} from '../TitleCardPreview';

interface LinkResultProps {
  content: TitleCardContent;
  url: string;
  onBack: () => void;
}

export function LinkResult({
  content,
  url,
  onBack,
}: LinkResultProps): ReactElement {
  const {shareSheet} = useServices();
  const [hasSheetFailed, setHasSheetFailed] = useState(false);

  function shareLink() {
    setHasSheetFailed(false);
    shareSheet
      .shareUrl(url, content.play.title)
      .catch(() => setHasSheetFailed(true));
  }

  return (
    <>
      <TitleCardPreview content={content} />
      <ResultHeading
        title={translate('share.link.ready')}
        details={translate('share.link.explanation')}
      />
      <Card style={styles.linkRow}>
        <Icon name="link-variant" size={20} color="link" />
        <Text
          selectable
          testID="share-link"
          variant="bodyStrong"
          color="link"
          style={styles.url}>
          {url}
        </Text>
      </Card>
      {hasSheetFailed && (
        <Notice tone="danger" message={translate('share.sheetFailed')} />
      )}
      <Button
        icon="export-variant"
        label={translate('share.link.share')}
        onPress={shareLink}
      />
      <Button
        variant="link"
        size="small"
        label={translate('share.moreWays')}
        onPress={onBack}
      />
    </>
  );
}

const styles = StyleSheet.create({
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md + 2,
    borderRadius: radii.button,
  },
  url: {flex: 1},
});

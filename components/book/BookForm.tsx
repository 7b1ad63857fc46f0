import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import Banner from '@/components/common/Banner';
import Button from '@/components/common/Button';
import PageActions from '@/components/common/PageActions';
import Row from '@/components/common/Row';
import Section from '@/components/common/Section';
import Segmented from '@/components/common/Segmented';
import StatusText from '@/components/common/StatusText';
import TextField from '@/components/common/TextField';
import {NO_PASSWORD} from '@/components/transfer/exportLooks';
import type {EntrySet} from '@/domain/entrySet';
import {LONGEST_TITLE, PAPERS} from '@/domain/export/book/paper';
import {TOO_MANY_FOR_A_BOOK} from '@/domain/export/book/planBook';
import {joinWithDots} from '@/domain/text';
import {useBookOrder, useBookOutline} from '@/hooks/book/useBook';
import {makeBook} from '@/services/export/makeBook';
import {formats} from '@/services/formats';
import {currentAccount} from '@/store/accountStore';
import {setBookPaper, setBookTitle, useBookStore} from '@/store/bookStore';

import BookCover from './BookCover';

type Props = {
  set: EntrySet;
  /** Offers other entries. */
  scopeRow: ReactNode;
};

export default function BookForm({set, scopeRow}: Props) {
  const order = useBookOrder(set);
  const outline = useBookOutline(order);
  const typed = useBookStore(state => state.title);
  const {offered, entries} = order;
  const leftOut = offered.entries.length - entries.length;
  const choose = (what: 'cover' | 'entries') => () =>
    router.push({pathname: `/book/${what}`, params: {of: set}});

  return (
    <>
      {outline ? (
        <View className="gap-3">
          <BookCover
            order={order}
            dates={formats.dateRange(outline.story.first, outline.story.last)}
          />
          <StatusText className="text-center text-label text-soft">
            {joinWithDots(
              `About ${formats.count(outline.pages, 'page')}`,
              outline.story.photos > 0 &&
                formats.count(outline.story.photos, 'photo'),
            )}
          </StatusText>
        </View>
      ) : (
        <Banner
          alert
          message={
            entries.length
              ? TOO_MANY_FOR_A_BOOK
              : 'A book needs at least one entry. Choose some below.'
          }
        />
      )}
      <Section note={NO_PASSWORD}>
        <View className="gap-3 py-4">
          <TextField
            label="Title"
            icon="format-title"
            placeholder={offered.title}
            maxLength={LONGEST_TITLE}
            returnKeyType="done"
            value={typed ?? offered.title}
            onChangeText={setBookTitle}
          />
          <Segmented
            label="Paper"
            looks={PAPERS}
            value={order.paper}
            onChange={setBookPaper}
          />
        </View>
        {outline && outline.story.photos > 0 && (
          <Row
            icon="image-outline"
            label="Cover photo"
            onPress={choose('cover')}
          />
        )}
        {scopeRow}
        {offered.entries.length > 0 && (
          <Row
            icon="eye-off-outline"
            label="Leave out"
            value={leftOut ? formats.entries(leftOut) : 'None'}
            onPress={choose('entries')}
          />
        )}
      </Section>
      <PageActions>
        <Button
          label="Make the book"
          disabled={!outline}
          onPress={() => makeBook(currentAccount(), order)}
        />
      </PageActions>
    </>
  );
}

import {image, markup, moodDot, type ReadPicture} from './markup';
import {coverPictureOf, coverTitleSize} from './paper';
import type {Book} from './planBook';
import {drawRoute, sortByMostWritten} from './routeMap';
import type {Volume} from './volumes';
import {countryName} from '../../countries';

/** Under the map, in rows of three. */
const MAX_PLACES = 18;
const LEGEND = {heading: 112, row: 27};

function drawCover(book: Book, volume: Volume, read: ReadPicture) {
  const {title, cover, paper, formats} = book;
  const {width, height} = coverPictureOf(paper, cover);
  const picture = cover
    ? image(read(cover))
    : drawRoute(book, {
        width: width / paper.scale,
        height: height / paper.scale,
      })?.map;
  return markup`<section class="cover"><figure style="max-height: ${height}pt">${picture}</figure>
<div><h1 dir="auto" style="font-size: ${coverTitleSize(title) * paper.width}pt">${title}</h1><p>${formats.dateRange(volume.first, volume.last)}</p></div>
<footer><b>Inkmile<span>.</span></b>${volume.name}</footer></section>`;
}

function drawMapPage(book: Book) {
  const {paper, story, formats} = book;
  const rows = Math.ceil(Math.min(MAX_PLACES, story.cities) / 3);
  const route = drawRoute(book, {
    width: paper.width / paper.scale,
    height: paper.height / paper.scale - LEGEND.heading - rows * LEGEND.row,
  });
  if (!route) return undefined;

  const {map, places} = route;
  const listed = new Set(sortByMostWritten(places).slice(0, MAX_PLACES));
  const others = places.length - listed.size;
  const items = places
    .filter(place => listed.has(place))
    .map(
      ({name, entries: [{mood, localDate, countryCode}]}) =>
        markup`<li>${moodDot(mood)}<div><b><bdi>${name}</bdi></b>${(story.days > 366 ? formats.shortDate : formats.dayAndMonth)(localDate)}${countryCode && ` · ${countryName(countryCode)}`}</div></li>`,
    );
  return markup`<section class="places"><figure>${map}</figure>
<div><h2>${book.journey ? 'The route' : 'The places'}<span>.</span></h2><ul>${items}</ul>
<footer><span>${others > 0 && `And ${formats.count(others, 'more place')}`}</span>Map: Natural Earth</footer></div></section>`;
}

/** The cover and the map, which reach the paper's edges. */
export const drawCoverPages = (book: Book, volume: Volume, read: ReadPicture) =>
  markup`${drawCover(book, volume, read)}${drawMapPage(book)}`;

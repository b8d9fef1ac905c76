import { splitList } from '../../world/lists';
import type { Random } from '../../world/random';

type NameStyle = 'avenue' | 'street' | 'footpath' | 'quay';

/** `*` in a pattern stands for one of the `stems`. */
type Language = Record<NameStyle | 'stems' | 'countries', string[]>;

function defineLanguage(lists: Record<keyof Language, string>): Language {
  const entries = Object.entries(lists).map(([key, list]) => [key, splitList(list)]);
  return Object.fromEntries(entries);
}

const ENGLISH = defineLanguage({
  countries: '',
  avenue: '* Avenue, * Road, * Boulevard',
  street: '* Street, * Street, * Lane, * Place, * Terrace, * Row',
  footpath: '* Walk, * Path',
  quay: '* Embankment, * Quay',
  stems: `Abbey, Albion, Alder, Beacon, Birch, Castle, Cedar, Chapel, Cherry, Chestnut, College,
    Cooper, Crown, Elm, Exchange, Fountain, Garden, Granary, Hawthorn, Hazel, Heron, Juniper,
    Lantern, Laurel, Linden, Magnolia, Maple, Market, Mason, Meadow, Mill, Mulberry, Museum, Oak,
    Orchard, Poplar, Primrose, Regent, Rose, Rowan, Silver, Spring, Station, Union, Walnut, Willow,
    Ash, Bell, Bridge, Clover, Dover, Eagle, Fern, Franklin, Grove, Hanover, Holly, Ivy, Jasmine,
    Kestrel, Lark, Lime, Myrtle, Newton, Olive, Pearl, Pine, Prospect, Sycamore, Vine, Weaver`,
});

const OTHER_LANGUAGES = [
  defineLanguage({
    countries: 'FR, BE, LU, MC, PF',
    avenue: 'Avenue *, Boulevard *, Cours *',
    street: 'Rue *, Rue *, Rue *, Passage *',
    footpath: 'Allée *, Promenade *',
    quay: 'Quai *',
    stems: `des Acacias, des Arts, Berlioz, des Cerisiers, du Château, Colette, Curie, Debussy,
      des Écoles, de la Fontaine, de la Gare, des Jardins, Lamartine, des Lilas, du Marché, Molière,
      Monet, du Moulin, des Ormes, de la Paix, Pasteur, Ravel, des Rosiers, des Tilleuls, Voltaire,
      de l’Abbaye, Balzac, Bizet, des Capucins, Cézanne, Condorcet, Daguerre, Degas, Diderot, Fauré,
      des Glycines, des Halles, Lavoisier, Matisse, Montaigne, des Orfèvres, Racine, Renoir, Rodin,
      des Tanneurs, du Théâtre, Verlaine, des Vignes, Zola`,
  }),
  defineLanguage({
    countries: 'ES, MX, AR, BO, CL, CO, CR, CU, DO, EC, GT, PA, PE, UY, VE',
    avenue: 'Avenida *, Paseo *, Ronda *',
    street: 'Calle *, Calle *, Calle *, Pasaje *',
    footpath: 'Sendero *, Camino *',
    quay: 'Ribera *',
    stems: `de los Álamos, del Carmen, del Castillo, Cervantes, del Comercio, de las Flores,
      de la Fuente, Goya, de la Huerta, de la Luna, del Mercado, del Molino, de los Naranjos,
      de los Olivos, de la Paz, del Prado, del Rosario, San Martín, del Sol, Velázquez, Albéniz,
      de los Almendros, de la Aurora, Bécquer, Calderón, de la Estación, del Jazmín, de la Libertad,
      Machado, Murillo, de la Palma, del Pilar, Quevedo, Santa Clara, Sorolla, de la Torre`,
  }),
  defineLanguage({
    countries: 'IT, SM',
    avenue: 'Viale *, Corso *',
    street: 'Via *, Via *, Via *, Vicolo *',
    footpath: 'Passeggiata *, Sentiero *',
    quay: 'Riva *',
    stems: `degli Artisti, Bellini, del Castello, dei Cipressi, Dante, dei Fiori, della Fontana,
      Galilei, dei Giardini, Leopardi, Manzoni, del Mercato, degli Olivi, della Pace, Petrarca,
      Puccini, del Sole, dei Tigli, Verdi, Volta, Ariosto, Bramante, Canova, Carducci, Donatello,
      Giotto, Goldoni, degli Orti, Raffaello, delle Rose, Rossini, Tiziano, della Torre, Vivaldi`,
  }),
  defineLanguage({
    countries: 'PT, BR',
    avenue: 'Avenida *, Alameda *',
    street: 'Rua *, Rua *, Travessa *',
    footpath: 'Passeio *, Caminho *',
    quay: 'Cais *',
    stems: `das Acácias, da Alegria, da Boavista, Camões, do Carmo, do Castelo, do Comércio,
      da Esperança, da Estrela, das Flores, da Fonte, do Mercado, do Moinho, das Oliveiras,
      das Palmeiras, da Paz, da Prata, do Sol, das Amoreiras, da Aurora, da Estação, Garrett,
      da Glória, da Graça, do Jasmim, das Laranjeiras, da Liberdade, Santa Clara, da Saudade`,
  }),
  defineLanguage({
    countries: 'DE, AT, CH, LI',
    avenue: '*allee, *ring, *damm',
    street: '*straße, *straße, *gasse',
    footpath: '*weg, *pfad',
    quay: '*ufer',
    stems: `Ahorn, Bahnhof, Beethoven, Birken, Brunnen, Burg, Eichen, Garten, Goethe, Humboldt,
      Kastanien, Kepler, Kloster, Linden, Markt, Mozart, Mühlen, Rosen, Schiller, Sonnen,
      Amsel, Brahms, Buchen, Dürer, Erlen, Falken, Gerber, Haydn, Heine, Lessing, Schloss, Turm`,
  }),
];

export function createStreetName(style: NameStyle, country: string, random: Random): string {
  const language = OTHER_LANGUAGES.find(({ countries }) => countries.includes(country)) ?? ENGLISH;
  return random.pickOne(language[style]).replace('*', random.pickOne(language.stems));
}

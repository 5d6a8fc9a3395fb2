import type { SampleLanguage } from '@tcscan/contracts/samples';

/** The lists of all languages run in step, so one seed picks the same sentence in each. */
export interface Wording {
  /** The language's code beside the number. */
  code: string;
  firstEdition: string;
  limitedEdition: string;
  moves: string[];
  triggers: string[];
  effects: string[];
  lore: string[];
}

function wording(
  marks: string,
  moves: string,
  triggers: string,
  effects: string,
  lore: string,
): Wording {
  const [code = '', firstEdition = '', limitedEdition = ''] = marks.split('|');
  return {
    code,
    firstEdition,
    limitedEdition,
    moves: moves.split('|'),
    triggers: triggers.split('|'),
    effects: effects.split('|'),
    lore: lore.split('|'),
  };
}

export const WORDINGS: Record<SampleLanguage, Wording> = {
  en: wording(
    'EN|1st Edition|LIMITED EDITION',
    'Awaken|Keen Watch|Sudden Gale|Last Light|Undertow',
    'When this enters play,|At the start of your turn,|Once during each round,|When an ally retreats,',
    'draw two cards.|look at the top card.|shield your leader.',
    'It was here before the first maps were drawn.|The night keeps all of its secrets.',
  ),
  de: wording(
    'DE|1. Auflage|LIMITIERTE AUFLAGE',
    'Erwachen|Wachsamer Blick|Windstoß|Letztes Licht|Sog',
    'Wenn dies ins Spiel kommt,|Zu Beginn deines Zuges|Einmal in jeder Runde|Wenn ein Freund flieht,',
    'ziehe zwei Karten.|sieh die oberste Karte an.|schütze deinen Anführer.',
    'Es war schon hier, bevor es Karten gab.|Die Nacht behält ihre Geheimnisse für sich.',
  ),
  fr: wording(
    'FR|1ère Édition|ÉDITION LIMITÉE',
    'Réveil|Regard Perçant|Rafale|Dernière Lueur|Ressac',
    'Quand ceci entre en jeu,|Au début de votre tour,|Une fois par manche,|Quand un allié recule,',
    'piochez deux cartes.|regardez la carte du dessus.|protégez votre chef.',
    'Il était là bien avant les premières cartes.|La nuit garde tous ses secrets pour elle.',
  ),
  it: wording(
    'IT|1ª Edizione|EDIZIONE LIMITATA',
    'Risveglio|Sguardo Attento|Raffica|Ultima Luce|Risacca',
    'Quando questa entra in gioco,|All’inizio del tuo turno,|Una volta per ogni giro,|Quando un alleato fugge,',
    'pesca due carte.|guarda la prima carta.|proteggi il tuo capo.',
    'Era già qui prima che ci fossero le mappe.|La notte tiene per sé tutti i suoi segreti.',
  ),
  es: wording(
    'SP|1ª Edición|EDICIÓN LIMITADA',
    'Despertar|Mirada Atenta|Vendaval|Última Luz|Resaca',
    'Cuando esto entre en juego,|Al comienzo de tu turno,|Una vez en cada ronda,|Cuando un aliado huya,',
    'roba dos cartas.|mira la primera carta.|protege a tu líder.',
    'Ya estaba aquí antes de que hubiera mapas.|La noche guarda todos sus secretos.',
  ),
  pt: wording(
    'PT|1ª Edição|EDIÇÃO LIMITADA',
    'Despertar|Olhar Atento|Ventania|Última Luz|Ressaca',
    'Quando isto entrar em jogo,|No início do seu turno,|Uma vez em cada rodada,|Quando um aliado recuar,',
    'compre duas cartas.|olhe a carta do topo.|proteja o seu líder.',
    'Já estava aqui quando ainda não havia mapas.|A noite guarda todos os seus segredos.',
  ),
  ja: wording(
    'JP|1st Edition|LIMITED EDITION',
    'めざめ|するどいまなざし|突風|最後の光|引き波',
    'このカードが場に出た時、|自分の番の最初に、|各番に一回、|味方が逃げた時、',
    '山札を二枚引く。|山札の上を見る。|自分の大将を守る。',
    '地図が作られる前から、この土地に住んでいる。|夜は自分の秘密を誰にも話さない。',
  ),
};

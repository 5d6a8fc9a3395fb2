/**
 * What cards tend to say in each language: turns of phrase from rules, then words from names and
 * stories. They are in lower case and without accents, as the reader gives them.
 */
export const PHRASES: Record<string, string> = {
  en: `flip a coin. if heads, the defending pokemon is now paralyzed. if tails, this attack does
    nothing. this attack does more damage for each energy attached to your opponent's active pokemon.
    once during your turn, before you attack, you may search your deck for up to two basic cards,
    reveal them, and put them into your hand. then shuffle your library. draw a card. discard all
    the other cards from their hand. when this creature enters the battlefield, target player gains
    life until end of turn. whenever another unit you control dies, return it to its owner's bench.
    at the beginning of your next upkeep, sacrifice an artifact or enchantment unless you pay mana.
    it can't be blocked except by creatures with flying. you can only use this effect once per turn.
    special summon one monster from your graveyard to the field. cannot be destroyed by battle.
    choose one of those characters with a cost of less than that number. look at the top of the
    deck and place the rest on the bottom in any order. destroy each spell or trap. give an enemy
    leader power while they have no counters here. prevent all effects that would be dealt instead.
    add tap untap exile banish tribute activate negate equip play move ready heal switch remove
    create token copy gets has was were are is as so do don't been being who which what where how
    there these his her she he we our my but also about after again against between through without
    weakness resistance retreat length weight stage evolves trainer item supporter stadium ability
    asleep confused poisoned burned knocked out prize pile land instant sorcery legendary hero action
    first strike haste trample vigilance lifelink reach shield might weapon ally location quest
    bite scratch tackle punch kick slash claw tail wing horn beam blast wave flame fire water thunder
    shock ice rock stone leaf seed wind storm light dark shadow night dream sleep quick double heavy
    dragon warrior wizard knight king beast spirit soul blood death world time great little long
    old new every never always even still just like know make take find keep come ever said things
    people body eyes head strong wild black white green blue red often around away down over many`,
  de: `wirf eine munze. bei kopf ist das verteidigende pokemon jetzt paralysiert. bei zahl hat dieser
    angriff keine auswirkungen. diese attacke fugt fur jede an das aktive pokemon deines gegners
    angelegte energie weitere schadenspunkte zu. einmal wahrend deines zuges kannst du dein deck nach
    bis zu zwei karten durchsuchen, sie zeigen und auf deine hand nehmen. mische danach deine
    bibliothek. ziehe eine karte. lege alle anderen auf den ablagestapel. wenn diese kreatur ins
    spiel kommt, erhalt ein spieler deiner wahl bis zum ende des zuges lebenspunkte dazu. immer wenn
    eine andere einheit, die du kontrollierst, stirbt, bringe sie auf die bank ihres besitzers zuruck.
    zu beginn deines nachsten versorgungssegments opfere ein artefakt, falls du nicht bezahlst. du
    kannst diesen effekt nur einmal pro spielzug verwenden. beschwore ein monster von deinem friedhof
    als spezialbeschworung auf das spielfeld. kann nicht durch kampf zerstort werden. wahle einen
    charakter mit kosten von oder weniger. schau dir die obersten karten an und lege den rest in
    beliebiger reihenfolge unter dein deck. zerstore jeden zauber. verhindere allen schaden.
    aktivieren annullieren verbannen abwerfen tribut anbieten ausrusten spielen heile tausche erzeuge
    spielstein marke wird wurde sind war hatte haben sein seine seinem ihre ihr er es wir sich auch
    aber aus im am vom zur uber ohne gegen vor noch schon sehr dass dem der dies einem einer mehr
    schwache resistenz ruckzug grobe gewicht entwickelt basis phase fahigkeit unterstutzer schlaft
    verwirrt vergiftet kampfunfahig land spontanzauber hexerei verzauberung fliegend eile anfuhrer
    biss kratzer schlag hieb tritt klaue schweif flugel strahl welle flamme feuer wasser donner blitz
    eis stein blatt wind sturm licht dunkel schatten nacht traum schnell drache krieger hexer ritter
    konig geist seele blut tod welt zeit korper augen stark schwarz weib grun blau rot machen gibt`,
  fr: `lancez une piece. si c'est face, le pokemon defenseur est maintenant paralyse. si c'est pile,
    cette attaque ne fait rien. cette attaque inflige des degats supplementaires pour chaque energie
    attachee au pokemon actif de votre adversaire. une fois pendant votre tour, vous pouvez chercher
    dans votre deck jusqu'a deux cartes de base, les montrer, puis les ajouter a votre main. melangez
    ensuite votre bibliotheque. piochez une carte. defaussez toutes les autres cartes de sa main.
    quand cette creature arrive sur le champ de bataille, le joueur cible gagne des points de vie
    jusqu'a la fin du tour. a chaque fois qu'une autre unite que vous controlez meurt, renvoyez-la
    sur le banc de son proprietaire. au debut de votre prochain entretien, sacrifiez un artefact a
    moins que vous ne payiez. elle ne peut pas etre bloquee. vous ne pouvez utiliser cet effet qu'une
    fois par tour. invoquez specialement un monstre depuis votre cimetiere sur le terrain. choisissez
    l'un de vos personnages avec un cout inferieur ou egal. regardez les cartes du dessus et placez
    le reste au-dessous dans l'ordre de votre choix. detruisez chaque sort. evitez tous les effets.
    lorsque ajoutez engagez exilez activez annulez jouez soignez echangez retirez creez mettez jeton
    marqueur subit sont ont etait avez avoir faire il ils elles nous leur ses ces ce ceux celui qui
    mais aussi avant apres contre entre sans sous tres plus tout bien comme meme dont en aux y
    faiblesse resistance retraite taille poids niveau evolution dresseur objet talent stade outil
    endormi confus empoisonne brule recompense ephemere rituel legendaire vol celerite ennemi allie
    morsure griffe charge coup de poing pied tranche queue aile corne rayon vague flamme feu eau
    tonnerre eclair foudre glace roche pierre feuille graine vent tempete lumiere sombre ombre nuit
    reve vive rapide boule souffle danse chant frappe choc guerrier magicien chevalier roi bete esprit
    ame sang mort monde temps grand petit toujours jamais corps yeux tete noir blanc vert bleu rouge`,
  it: `lancia una moneta. se esce testa, il pokemon difensore viene paralizzato. se esce croce, questo
    attacco non ha effetto. questo attacco infligge danni in piu per ogni energia assegnata al pokemon
    attivo del tuo avversario. una sola volta durante il tuo turno, prima di attaccare, puoi cercare
    nel tuo mazzo fino a due carte base, mostrarle e aggiungerle alla tua mano. poi rimischia il tuo
    grimorio. pesca una carta. scarta tutte le altre carte dalla sua mano. quando questa creatura
    entra nel campo di battaglia, un giocatore bersaglio guadagna punti vita fino alla fine del turno.
    ogniqualvolta un'altra unita che controlli muore, rimettila nella panchina del suo proprietario.
    all'inizio del tuo prossimo mantenimento, sacrifica un artefatto a meno che tu non paghi. non puo
    essere bloccata. puoi utilizzare questo effetto solo una volta per turno. evoca specialmente un
    mostro dal tuo cimitero sul terreno. scegli uno dei tuoi personaggi con costo pari o inferiore.
    guarda le prime carte e metti il resto in fondo in qualsiasi ordine. distruggi ogni magia.
    previeni tutti gli effetti degli attacchi. aggiungi esilia bandisci attiva annulla gioca cura
    scambia rimuovi crea pedina segnalino subisce sono hanno era hai avere fare deve lui loro noi
    della delle dello sulla sui nei negli ai agli ad ed ma anche dopo contro tra senza sotto molto
    come stesso quel quella questi ciascun nessun si ne ci gia cosi perche mentre invece volte numero
    debolezza resistenza ritirata lunghezza altezza peso fase evoluzione allenatore strumento abilita
    addormentato confuso avvelenato bruciato pila degli scarti istantaneo stregoneria incantesimo
    volare rapidita nemico alleato morso graffio azione colpo pugno calcio artiglio coda ala corno
    raggio onda fiamma fuoco acqua tuono fulmine ghiaccio roccia pietra foglia seme vento tempesta
    luce oscuro ombra notte sogno rapido doppio drago guerriero mago cavaliere re bestia spirito
    anima sangue morte mondo tempo grande piccolo sempre mai corpo occhi nero bianco verde blu rosso`,
  es: `lanza una moneda. si sale cara, el pokemon defensor pasa a estar paralizado. si sale cruz, este
    ataque no hace nada. este ataque hace puntos de dano mas por cada energia unida al pokemon activo
    de tu rival. una vez durante tu turno, antes de atacar, puedes buscar en tu baraja hasta dos
    cartas basicas, ensenarlas y ponerlas en tu mano. despues, baraja tu biblioteca. roba una carta.
    descarta todas las otras cartas de su mano. cuando esta criatura entre al campo de batalla, el
    jugador objetivo gana vidas hasta el final del turno. siempre que otra unidad que controlas muera,
    regresala a la banca de su propietario. al comienzo de tu proximo mantenimiento, sacrifica un
    artefacto a menos que pagues. no puede ser bloqueada. solo puedes usar este efecto una vez por
    turno. invoca de modo especial un monstruo desde tu cementerio. elige uno de tus personajes con
    coste igual o menor. mira las primeras cartas del mazo y pon el resto en el fondo en cualquier
    orden. destruye cada hechizo. evita todos los efectos de los ataques de tu adversario.
    agrega anade gira exilia destierra activa niega juega cura cambia quita crea ficha contador
    obtiene recibe son tiene tienes hay era fue hacer debe ella ellos sus ese esa estos le lo se pero
    tambien contra sin sobre bajo muy como mismo donde mientras ningun luego entonces oponente para
    debilidad resistencia retirada altura peso fase evoluciona entrenador objeto partidario habilidad
    dormido confundido envenenado quemado pila de descartes tierra instantaneo conjuro encantamiento
    vuela prisa enemigo aliado mordisco aranazo placaje golpe puno patada garra cola ala cuerno rayo
    ola llama fuego agua trueno hielo roca piedra hoja semilla viento tormenta luz oscuro sombra
    noche sueno rapido doble dragon guerrero mago caballero rey bestia espiritu alma sangre muerte
    mundo tiempo gran pequeno nunca cuerpo ojos cabeza fuerza negro blanco verde azul rojo`,
  pt: `jogue uma moeda. se sair cara, o pokemon defensor agora esta paralisado. se sair coroa, este
    ataque nao fara nada. este ataque causa pontos de dano a mais para cada energia ligada ao pokemon
    ativo do seu oponente. uma vez durante a sua vez de jogar, antes de atacar, voce podera procurar
    no seu baralho ate duas cartas basicas, revela-las e coloca-las na sua mao. em seguida, embaralhe
    seu grimorio. compre um card. descarte todas as outras cartas da mao dele. quando esta criatura
    entrar no campo de batalha, o jogador alvo ganha pontos de vida ate o final do turno. toda vez que
    outra unidade que voce controla morrer, devolva-a para o banco de seu dono. no inicio de sua
    proxima manutencao, sacrifique um artefato a menos que pague. ela nao pode ser bloqueada. voce so
    pode usar este efeito uma vez por turno. invoque por invocacao especial um monstro do seu
    cemiterio. escolha um dos seus personagens com custo igual ou inferior. olhe as cartas do topo e
    coloque o resto no fundo em qualquer ordem. destrua cada magica. previna todos os efeitos dos
    ataques causados. adicione vire exile ative negue cure troque remova crie ficha marcador recebe
    sao tem tiver estiver for foi era fazer deve ele eles suas esse essa isso deste desta neste pelo
    pela nos nas das aos mas tambem depois contra sem sobre sob muito como mesmo onde enquanto nenhum
    fraqueza resistencia recuo comprimento altura peso estagio evolui treinador apoiador habilidade
    adormecido confuso envenenado queimado pilha de descarte terreno instantanea feitico encantamento
    voar impeto inimigo aliado mordida arranhao investida golpe soco chute garra cauda asa chifre raio
    onda chama fogo agua trovao gelo rocha pedra folha semente vento tempestade luz escuro sombra
    noite sonho rapido duplo dragao guerreiro mago cavaleiro rei fera espirito alma sangue morte
    mundo tempo grande pequeno sempre nunca corpo olhos cabeca forca preto branco verde azul vermelho`,
  // The reader knows these by script alone: あ is any kana, 字 any Chinese character, and so on.
  ja: `ああ字字あ字あ字字ああああああ字ああああ字字ああああああああ字字字あ字ああ字字字字あああ字あ字字ああ
    ああああああああああああ字字あ字ああああああ字字あ字字ああああ字字字ああ字ああああああ字あ`,
  zh: '字'.repeat(90),
  ko: '한한 한한한 한한한한 한 한한한 한한 한한한한한 한한한 '.repeat(4),
  ru: 'жжжжж жж жжжжжжжж ж жжжжжж жжж жжжжжжжжжж жжжж '.repeat(3),
};

/**
 * What cards tend to say in each language of the Latin script: turns of phrase from rules, then words from names and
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
    people body eyes head strong wild black white green blue red often around away down over many
    explosion heat cold frost burning blazing flying rolling spinning crushing piercing smash crash
    charge rush dash jump throw toss drain absorb growth powder spore vine whip fang sting needle
    bubble splash surf rain snow sand mud earth mountain forest island swamp plains river sea sky sun
    moon star iron steel metal gold silver crystal psychic mind mystic magic curse ghost fury rage
    call friend family help guard defense armor sword blade arrow hammer gun shot cannon force speed
    surprise sudden final first last triple giant mighty gentle sweet sharp hard soft high deep
    hidden ancient sacred royal lord master queen soldier captain hunter human elf goblin angel demon
    bird cat wolf snake insect machine fairy city tower temple road journey battle war peace fight
    enemies friends lives uses makes goes sees becomes remains following chosen attached played
    equal least most much such same different both either only already together toward across
    should could will must might things nothing something everything power level value amount face`,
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
    konig geist seele blut tod welt zeit korper augen stark schwarz weib grun blau rot machen gibt
    explosion hitze kalte frost brennender fliegender rollende wirbel sturmangriff sprung wurf sauger
    wachstum puder sporen ranken peitsche zahn stachel nadel blubber regen schnee sand schlamm erde
    berg wald insel sumpf ebene fluss meer himmel sonne mond stern eisen stahl metall gold silber
    kristall gedanken mystischer magie fluch wut zorn ruf freund familie hilfe schutz verteidigung
    rustung schwert klinge pfeil hammer schuss kanone kraft tempo uberraschung plotzlich letzte erste
    doppel dreifach riesige machtiger sanfte scharfe harter hoch tief verborgen uralter heilig herr
    meister konigin soldat jager mensch engel damon vogel katze wolf schlange maschine stadt turm weg
    reise krieg frieden gegner leben lebt geht sieht bleibt folgende gewahlte gespielt gleich hochstens
    mindestens viele beide nur bereits zusammen muss soll konnte nichts etwas alles starke stufe wert
    anzahl offene verdeckte falle stattdessen solange nachdem bevor dann dort hier wie was wer bestimmt`,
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
    ame sang mort monde temps grand petit toujours jamais corps yeux tete noir blanc vert bleu rouge
    explosion chaleur froid gel brulant ardent volant volante roulade tournante ecrasement percant
    assaut ruee saut lancer jet sangsue croissance poudre spore liane fouet croc dard aiguille ecume
    bulles cascade pluie neige sable boue terre montagne foret ile marais plaine riviere mer ciel soleil
    lune etoile fer acier metal or argent cristal pensee mystique magie malediction fantome furie
    colere appel ami famille aide garde defense armure epee lame fleche marteau tir canon force vitesse
    surprise soudaine dernier premiere double triple geant puissant doux douce aiguisee dur haute
    profond cachee ancien sacree royale seigneur maitre reine soldat chasseur humain ange demon oiseau
    chat loup serpent machine ville temple chemin voyage combat guerre paix vivent utilise devient
    reste suivante choisie jouee beaucoup deja ensemble doit peuvent quelque chose puissance valeur
    nombre autant tant alors donc ou parmi vers chez celle pioche defausse attaquer creatures degat
    electrique electricite mineur ravageur sauvage etrange tete bec patte poison sommeil repos soin`,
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
    anima sangue morte mondo tempo grande piccolo sempre mai corpo occhi nero bianco verde blu rosso
    esplosione calore freddo gelo ardente volante rotolamento turbine schianto perforante carica
    assalto salto lancio getto assorbimento crescita polvere spore liana frusta zanna pungiglione ago
    bolla cascata pioggia neve sabbia fango terra montagna foresta isola palude pianura fiume mare cielo
    sole luna stella ferro acciaio metallo oro argento cristallo mente mistico maledizione fantasma furia
    ira richiamo amico famiglia aiuto guardia difesa armatura spada lama freccia martello sparo cannone
    forza velocita sorpresa improvviso ultimo primo triplo gigante potente dolce affilato duro alto
    profondo nascosto antico sacro reale signore maestro regina soldato cacciatore umano angelo demone
    uccello gatto lupo serpente macchina citta torre tempio strada viaggio lotta guerra pace vive usa
    diventa rimane seguente scelto giocato uguale almeno molti entrambi insieme possono niente qualcosa
    potere livello valore quanti quindi dove verso sottomissione elettrico selvaggio strano veleno`,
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
    mundo tiempo gran pequeno nunca cuerpo ojos cabeza fuerza negro blanco verde azul rojo
    explosion calor frio helada ardiente volador rodar torbellino aplastar perforador carga asalto
    salto lanzamiento chorro absorber crecimiento polvo espora latigo colmillo aguijon aguja burbuja
    cascada lluvia nieve arena lodo montana bosque isla pantano llanura rio mar cielo sol luna estrella
    hierro acero metal oro plata cristal mente mistico magia maldicion fantasma furia ira llamada amigo
    familia ayuda guardia defensa armadura espada cuchilla flecha martillo disparo canon velocidad
    sorpresa repentino ultimo primer triple gigante poderoso dulce afilado duro alto profundo oculto
    antiguo sagrado real senor maestro reina soldado cazador humano angel demonio pajaro gato lobo
    serpiente maquina ciudad torre templo camino viaje lucha guerra paz vive usa vuelve queda siguiente
    elegido jugado muchos ambos juntos pueden algo todo poder nivel valor cantidad hacia ya electrico`,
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
    mundo tempo grande pequeno sempre nunca corpo olhos cabeca forca preto branco verde azul vermelho
    explosao calor frio geada ardente voador rolamento redemoinho esmagar perfurante carga assalto
    salto arremesso jato absorver crescimento po esporo chicote presa ferrao agulha bolha cachoeira
    chuva neve areia lama montanha floresta ilha pantano planicie rio mar ceu sol lua estrela ferro aco
    metal ouro prata cristal mente mistico magia maldicao fantasma furia ira chamado amigo familia
    ajuda guarda defesa armadura espada lamina flecha martelo disparo canhao velocidade surpresa
    repentino ultimo primeiro triplo gigante poderoso doce afiado duro alto profundo oculto antigo
    sagrado real senhor mestre rainha soldado cacador humano anjo demonio passaro gato lobo serpente
    maquina cidade torre templo caminho viagem luta guerra paz vive usa torna fica seguinte escolhido
    jogado muitos ambos juntos podem algo tudo poder nivel valor quantidade entao ja eletrico`,
};

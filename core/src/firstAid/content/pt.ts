import type { FirstAidText } from '../firstAidText';

export const pt: FirstAidText = {
  topics: {
    cpr: {
      title: 'Reanimação (SBV)',
      summary: 'Não responde e não respira normalmente',
      keywords:
        'rcp, cpr, suporte básico de vida, não respira, não está a respirar, parou de respirar, deixou de respirar, sem respirar, sem respiração, sem pulso, paragem cardíaca, parada cardíaca, paragem cardiorrespiratória, coração parou, inanimado, a morrer, inconsciente, compressões, massagem cardíaca, boca a boca, insuflações, reanimar, ressuscitação, desfibrilhador, desfibrilador, dae',
    },
    choking: {
      title: 'Engasgamento',
      summary: 'Algo está a obstruir a via aérea',
      keywords:
        'engasgado, engasgada, engasgou, engasguei, engasgar, engasgo, não consegue respirar, não consegue tossir, comida presa, preso na garganta, entalado, engoliu objeto, engoliu brinquedo, moeda, espinha, sufocar, asfixia, roxo, obstrução, heimlich, pancadas nas costas',
    },
    bleeding: {
      title: 'Hemorragia',
      summary: 'Hemorragia grave, cortes e sangue do nariz',
      keywords:
        'hemorragia, sangue, sangra, sangrar, sangrando, sangramento, corte, cortei, cortou, ferida, ferido, ferimento, ligadura',
    },
    unconscious: {
      title: 'Inconsciente, mas a respirar',
      summary: 'Sem resposta, mas respira normalmente',
      keywords:
        'posição lateral de segurança, pls, não responde, não reage, não acorda, desmaio, desmaiou, desmaiado, desmaiada, perdeu os sentidos, sem sentidos, inanimado, coma, bêbado',
    },
    chestPain: {
      title: 'Dor no peito',
      summary:
        'Dor súbita no peito, que pode passar para o braço, as costas ou o maxilar',
      keywords:
        'enfarte, infarto, ataque cardíaco, coração, angina, aperto no peito, pressão no peito, dói o peito, dor torácica, braço esquerdo, suores frios, falta de ar',
    },
    stroke: {
      title: 'AVC',
      summary: 'Boca ao lado, falta de força num braço ou dificuldade em falar',
      keywords:
        'acidente vascular cerebral, trombose, derrame, boca torta, face descaída, fala arrastada, não consegue falar, paralisia, paralisado, dormente de um lado, fraqueza, dor de cabeça súbita, perda de visão, desequilíbrio',
    },
    allergicReaction: {
      title: 'Reação alérgica',
      summary: 'Inchaço, pieira ou urticária',
      keywords:
        'alergia, alergias, alérgico, amendoim, frutos secos, marisco, inchado, inchada',
    },
    drowning: {
      title: 'Afogamento',
      summary: 'Alguém em dificuldades na água',
      keywords:
        'afogar, afogado, afogada, afogou, afogando, mar, nadar, banhista, praia',
    },
    seizure: {
      title: 'Convulsão',
      summary: 'Uma crise com rigidez ou movimentos bruscos',
      keywords:
        'convulsões, convulsionar, ataque epilético, crise epilética, epilepsia, febril, espasmos, tremores, espuma na boca',
    },
    hypothermia: {
      title: 'Hipotermia',
      summary: 'Muito frio, tremores, lentidão ou confusão',
      keywords:
        'gelado, gelada, enregelado, congelado, tremer de frio, arrepios, temperatura baixa, neve',
    },
    burns: {
      title: 'Queimaduras',
      summary: 'Por calor, produtos químicos ou eletricidade',
      keywords: 'queimadura, queimei, queimou, queimado, queimada, queimar',
    },
    heatIllness: {
      title: 'Golpe de calor e exaustão',
      summary: 'Mal-estar com o calor ou após um grande esforço',
      keywords: 'calor, sobreaquecimento, onda de calor, sol, hipertermia',
    },
    poisoning: {
      title: 'Intoxicação',
      summary: 'Medicamentos, produtos domésticos ou plantas',
      keywords:
        'veneno, envenenamento, envenenado, intoxicado, tóxico, lixívia, detergente, produto de limpeza, pesticida, ciav',
    },
    smokeInhalation: {
      title: 'Fumo e monóxido de carbono',
      summary: 'Depois de respirar fumo ou gases',
      keywords: 'inalação, inalou, inalei, respirou',
    },
    fractures: {
      title: 'Fraturas e traumatismos',
      summary: 'Após uma queda, uma pancada ou um acidente',
      keywords:
        'fratura, fractura, partido, partida, partiu, parti, quebrou, caiu, caí, lesão, traumatismo',
    },
    bitesAndStings: {
      title: 'Picadas e mordeduras',
      summary: 'Animais marinhos, insetos, carraças, cobras e cães',
      keywords:
        'picada, picou, picado, mordedura, mordida, mordido, mordeu, ferroada, venenoso, animal',
    },
  },
  variants: {
    adult: {
      label: 'Adulto',
      description: 'A partir da puberdade',
      keywords: 'homem, mulher, adolescente, idoso',
    },
    child: {
      label: 'Criança',
      description: 'De 1 ano até à puberdade',
      keywords: 'crianças, miúdo, miúda, menino, menina',
    },
    infant: {
      label: 'Bebé',
      description: 'Lactente com menos de 1 ano',
      keywords: 'bebés, lactente, recém-nascido, meses',
    },
    adultOrChild: {
      label: 'Adulto ou criança',
      description: 'A partir de 1 ano',
      keywords: 'homem, mulher, miúdo, grávida',
    },
    severeBleeding: {
      label: 'Hemorragia grave',
      description: 'Muito sangue, ou hemorragia que não para',
      keywords:
        'corte profundo, golpe fundo, jorrar, artéria, facada, esfaqueado, faca, tiro, amputação, dedo amputado, garrote, torniquete',
    },
    smallCut: {
      label: 'Pequeno corte',
      description: 'Uma ferida ligeira com pouco sangue',
      keywords: 'arranhão, esfolado, escoriação, penso rápido',
    },
    nosebleed: {
      label: 'Sangue do nariz',
      description: 'Hemorragia nasal',
      keywords: 'nariz a sangrar, sangrar do nariz, epistaxe',
    },
    anaphylaxis: {
      label: 'Grave',
      description: 'Pieira, língua ou garganta inchada, ou sensação de desmaio',
      keywords:
        'anafilaxia, choque anafilático, epipen, caneta de adrenalina, autoinjetor, garganta a fechar, lábios inchados, cara inchada, dificuldade em respirar, falta de ar',
    },
    mildAllergy: {
      label: 'Ligeira',
      description: 'Apenas comichão, urticária ou espirros',
      keywords: 'borbulhas, manchas, erupção, coceira, rinite, pólen',
    },
    waterRescue: {
      label: 'Salvamento',
      description: 'Outra pessoa está a afogar-se',
      keywords: 'piscina, rio, debaixo de água, engoliu água',
    },
    ripCurrent: {
      label: 'Agueiro',
      description: 'O mar está a puxar para longe da praia',
      keywords: 'corrente de retorno, correnteza, arrastado, ondas',
    },
    thermalBurn: {
      label: 'Calor',
      description: 'Chamas, líquidos ou objetos quentes',
      keywords:
        'escaldão, escaldadura, água a ferver, óleo quente, vapor, bolha, queimadura solar, roupa a arder, fogão, churrasco',
    },
    chemicalBurn: {
      label: 'Química',
      description: 'Um produto corrosivo na pele ou nos olhos',
      keywords: 'ácido, soda cáustica, desentupidor',
    },
    electricalBurn: {
      label: 'Elétrica',
      description: 'Contacto com eletricidade',
      keywords:
        'choque elétrico, eletrocutado, eletrocussão, alta tensão, tomada',
    },
    heatStroke: {
      label: 'Golpe de calor',
      description:
        'Pele quente com confusão, agitação, convulsão ou ausência de resposta',
      keywords: 'insolação, temperatura alta, deixou de suar',
    },
    heatExhaustion: {
      label: 'Exaustão pelo calor',
      description: 'Muito suor, sede, dor de cabeça ou tonturas, sem confusão',
      keywords: 'desidratação, desidratado, esgotamento, tonto, cãibras',
    },
    swallowedPoison: {
      label: 'Ingestão',
      description: 'Comeu ou bebeu algo perigoso',
      keywords:
        'engoliu, ingeriu, overdose, sobredosagem, comprimidos, drogas, álcool, cogumelos, bagas, pilha de botão, vómitos',
    },
    poisonContact: {
      label: 'Olhos ou pele',
      description: 'Um produto perigoso tocou nos olhos ou na pele',
      keywords: 'olho, salpico, salpicou, spray',
    },
    smoke: {
      label: 'Fumo',
      description: 'De um incêndio urbano ou rural',
      keywords: 'fumaça, fuligem, cinza, tosse',
    },
    carbonMonoxide: {
      label: 'Monóxido de carbono',
      description:
        'Um gás sem cheiro nem cor. Causa dor de cabeça, tonturas, náuseas e sonolência',
      keywords:
        'co, aquecedor, esquentador, gerador, braseira, lareira, escape',
    },
    limb: {
      label: 'Braço ou perna',
      description: 'Dor, inchaço ou deformação',
      keywords:
        'osso, osso partido, entorse, torci, torceu, tornozelo, luxação, deslocado, pulso, ombro, joelho, pé, anca, tala',
    },
    spine: {
      label: 'Pescoço ou costas',
      description:
        'Após queda ou mergulho de altura, esmagamento, ou acidente de viação ou desportivo',
      keywords: 'coluna, cervical, medula, acidente de carro, atropelado',
    },
    head: {
      label: 'Cabeça',
      description: 'Após uma pancada na cabeça',
      keywords:
        'bateu com a cabeça, traumatismo craniano, concussão, galo, crânio',
    },
    wasp: {
      label: 'Abelha, vespa ou vespão',
      description: 'Incluindo a vespa asiática',
      keywords: 'abelhas, vespas, inseto, enxame, ferrão',
    },
    weever: {
      label: 'Peixe-aranha',
      description: 'Dor súbita e aguda no pé, em água pouco funda',
      keywords: 'pisei peixe, areia, praia',
    },
    jellyfish: {
      label: 'Alforreca',
      description: 'Um animal marinho mole, em forma de sino',
      keywords: 'medusa, água-viva, tentáculos, praia',
    },
    manOWar: {
      label: 'Caravela-portuguesa',
      description: 'Um flutuador azul-violeta com tentáculos muito compridos',
      keywords: 'physalia, praia',
    },
    viper: {
      label: 'Víbora ou outra cobra',
      description: 'Trate qualquer mordedura de cobra como uma emergência',
      keywords: 'serpente, víbora-cornuda',
    },
    dog: {
      label: 'Cão ou gato',
      description: 'Ou outro mamífero',
      keywords: 'cachorro, cadela, morcego, rato, raposa, raiva, tétano',
    },
    tick: {
      label: 'Carraça',
      description: 'Um pequeno parasita agarrado à pele',
      keywords: 'carrapato, lyme, febre da carraça',
    },
    caterpillar: {
      label: 'Lagarta-do-pinheiro',
      description: 'Lagartas peludas perto de pinheiros, de janeiro a maio',
      keywords: 'processionária',
    },
    scorpion: {
      label: 'Escorpião (lacrau)',
      description: 'Uma picada muito dolorosa',
      keywords: 'escorpiões, lacraus',
    },
  },
  sentences: {
    // Shared
    call112: 'Ligue 112 e ponha o telemóvel em alta voz.',
    watchBreathing: 'Fique junto da pessoa e vigie a respiração.',
    startCprIfNeeded:
      'Se a pessoa não responder e não respirar normalmente, inicie a reanimação.',
    noFoodOrDrink: 'Não dê nada a comer nem a beber.',
    hasBreathingTrouble: 'A pessoa tem dificuldade em respirar.',
    hasDoubtfulTetanusCover: 'A vacina do tétano pode não estar em dia.',
    hasInfection:
      'Mais tarde, a ferida fica vermelha, quente ou mais dolorosa, ou surge febre.',

    // CPR
    checkAdultResponse:
      'Confirme que o local é seguro. Abane suavemente os ombros da pessoa e fale alto.',
    checkChildResponse:
      'Confirme que o local é seguro. Toque suavemente na criança e fale alto.',
    checkInfantResponse:
      'Confirme que o local é seguro. Dê toques na planta do pé do bebé e fale alto.',
    callIfUnresponsive:
      'Não responde? Ligue já 112 e ponha o telemóvel em alta voz.',
    openAdultAirway:
      'Com a pessoa de barriga para cima, incline a cabeça para trás e levante o queixo.',
    openChildAirway:
      'Com a criança de barriga para cima, incline um pouco a cabeça para trás e levante o queixo.',
    openInfantAirway:
      'Com o bebé de barriga para cima, mantenha a cabeça direita, sem a inclinar para trás. Levante o queixo.',
    checkBreathing:
      'Veja, ouça e sinta se respira, durante 10 segundos no máximo. Arquejos, ou respiração lenta ou com esforço, não são respiração normal.',
    decideOnCpr:
      'Não respira normalmente, ou tem dúvidas? Avance já para o passo seguinte. Use a posição lateral de segurança apenas se a respiração for normal.',
    giveChildBreaths:
      'Aperte o nariz e sopre 5 vezes para a boca. Cada sopro dura cerca de 1 segundo, até o peito subir.',
    giveInfantBreaths:
      'Cubra a boca e o nariz do bebé com a sua boca e sopre 5 vezes. Cada sopro dura cerca de 1 segundo, até o peito subir.',
    positionAdultHands:
      'Ponha a base de uma mão no centro do peito, na metade inferior do esterno. Entrelace a outra mão por cima.',
    positionChildHands:
      'Ponha uma ou as duas mãos no centro do peito: a metade inferior do esterno.',
    positionInfantThumbs:
      'Ponha os dois polegares na metade inferior do esterno, com as mãos à volta do peito.',
    compressAdultChest:
      'Com os braços esticados, comprima 5 a 6 cm, 100 a 120 vezes por minuto. Deixe o peito voltar a subir por completo de cada vez.',
    compressChildChest:
      'Comprima pelo menos um terço da profundidade do peito, cerca de 5 cm, 100 a 120 vezes por minuto.',
    compressInfantChest:
      'Comprima pelo menos um terço da profundidade do peito, cerca de 4 cm, 100 a 120 vezes por minuto.',
    alternateIfTrained:
      'Se tiver formação, dê 2 sopros a cada 30 compressões. Se não, continue a comprimir sem parar.',
    alternateBreaths:
      'Dê 2 sopros a cada 30 compressões. Se não conseguir dar os sopros, continue a comprimir sem parar.',
    sendForAed:
      'Peça a outra pessoa que vá buscar um desfibrilhador (DAE). Diga ao 112 se houver um por perto.',
    useAed:
      'Quando o DAE chegar, ligue-o. Siga a voz do aparelho e o operador do 112.',
    attachAdultPads: 'Cole os elétrodos no peito nu, como mostram as figuras.',
    attachChildPads:
      'Até cerca de 8 anos ou 25 kg: um elétrodo no peito, outro entre as omoplatas. Use o modo pediátrico ou, se não existir, o de adulto. Crianças mais velhas: modo de adulto, com os elétrodos como nas figuras.',
    attachInfantPads:
      'Cole um elétrodo no peito e outro entre as omoplatas. Use o modo pediátrico ou, se não existir, o de adulto.',
    resumeCompressions:
      'Ninguém toca na pessoa enquanto o DAE analisa ou dá o choque. Depois, retome logo as compressões, mesmo que não tenha havido choque.',
    swapHelpers:
      'Se alguém puder ajudar, revezem-se nas compressões a cada 1 a 2 minutos.',
    continueCpr:
      'Continue até os profissionais assumirem o socorro, até a pessoa acordar ou respirar normalmente, ou até já não ter forças.',
    noPulseCheck: 'Não perca tempo a procurar o pulso.',
    noLongPause:
      'Não interrompa as compressões mais de 10 segundos para dar os sopros.',
    noLeaningOnChest:
      'Não se apoie no peito entre as compressões. Deixe-o voltar a subir por completo.',
    noMovingFromBed:
      'Não tire a pessoa da cama. Em vez disso, comprima mais fundo.',
    noLeavingForAed:
      'Se não tiver ajuda, não atrase a chamada nem a reanimação para ir buscar um DAE.',
    isUnresponsive: 'A pessoa não responde. Ligue sempre, mesmo que respire.',
    hasNoPhoneSignal:
      'Sem telefone ou sem rede? Grite por ajuda. Se ninguém vier, vá telefonar, depois volte e inicie a reanimação.',

    // Choking
    encourageCough:
      'A pessoa consegue tossir ou falar? Diga-lhe que continue a tossir e vigie-a de perto.',
    allowInfantCough:
      'O bebé consegue tossir ou chorar? Deixe-o tossir e vigie-o de perto.',
    callIfUnableToCough:
      'Se a pessoa não conseguir tossir, peça a alguém que ligue 112, ou ligue em alta voz enquanto atua.',
    giveBackBlows:
      'Se a pessoa não conseguir tossir, incline-a para a frente e dê até 5 pancadas firmes entre as omoplatas.',
    positionAdultFist:
      'Continua engasgada? Por trás da pessoa, coloque o punho fechado entre o umbigo e o esterno. Em caso de gravidez avançada ou obesidade, coloque-o a meio do esterno.',
    positionChildFist:
      'Continua engasgada? Por trás da criança, coloque o punho fechado entre o umbigo e o esterno.',
    giveAdultThrusts:
      'Com a outra mão sobre o punho, puxe com força para dentro e para cima, até 5 vezes. No esterno, puxe só para dentro.',
    giveChildThrusts:
      'Com a outra mão sobre o punho, puxe com força para dentro e para cima, até 5 vezes.',
    alternateAbdominalThrusts:
      'Continue a alternar 5 pancadas nas costas e 5 compressões até desobstruir.',
    startAdultCpr: 'Se a pessoa deixar de responder, inicie a reanimação.',
    startChildCpr:
      'Se a criança deixar de responder, inicie a reanimação com 5 sopros.',
    positionInfantFaceDown:
      'Se o bebé não conseguir tossir nem chorar, deite-o de barriga para baixo no seu antebraço, apoiado na coxa. Segure a cabeça e mantenha-a mais baixa do que o peito.',
    giveInfantBackBlows: 'Dê até 5 pancadas firmes entre as omoplatas.',
    positionInfantFaceUp:
      'Continua engasgado? Vire o bebé de barriga para cima, sobre os seus joelhos.',
    giveInfantChestThrusts:
      'Com os dois polegares na metade inferior do esterno, faça até 5 compressões rápidas e firmes no peito.',
    alternateChestThrusts:
      'Continue a alternar 5 pancadas nas costas e 5 compressões no peito até desobstruir.',
    startInfantCpr:
      'Se o bebé deixar de responder, inicie a reanimação com 5 sopros.',
    getCheckAfterThrusts:
      'Quem recebeu compressões tem de ser visto por um médico, mesmo que pareça bem.',
    noBlindSweep:
      'Não procure às cegas dentro da boca. Retire apenas um objeto que consiga ver.',
    noInfantAbdominalThrusts: 'Nunca comprima a barriga de um bebé.',
    isUnableToCough: 'A pessoa não consegue tossir, falar, chorar ou respirar.',
    stopsResponding: 'A pessoa deixa de responder.',
    hasLingeringCough:
      'Após um engasgamento ligeiro, mantém-se a tosse, a dificuldade em engolir ou a sensação de algo preso.',

    // Bleeding
    pressOnWound:
      'Pressione já a ferida com força. Proteja a mão com uma luva ou um saco de plástico, se tiver.',
    layPersonDown: 'Continue a pressionar e deite a pessoa.',
    pressThroughCloth:
      'Pressione com uma compressa ou um pano limpo. Se for preciso, encha a ferida com o pano.',
    addCloth:
      'Se o pano ficar ensopado, não o retire. Ponha outro por cima e pressione com mais força.',
    applyTourniquet:
      'Hemorragia num braço ou numa perna, com risco de vida, que a pressão não estanca? Aplique um garrote 5 a 7 cm acima da ferida, fora das articulações.',
    improviseTourniquet:
      'Se precisar de um garrote e não tiver, use um cachecol ou uma tira larga de tecido. Ate um pau resistente por cima e rode-o.',
    tightenTourniquet:
      'Se usar um garrote, aperte-o até a hemorragia parar, mesmo que doa. Mantenha-o apertado e registe a hora.',
    addSecondTourniquet:
      'Se um garrote não parar a hemorragia, aplique outro acima do primeiro.',
    bandageWound:
      'Quando a hemorragia estiver controlada, ponha uma ligadura firme na ferida.',
    keepLyingAndWarm: 'Mantenha a pessoa deitada e aquecida.',
    storeSeveredPart:
      'Se houver uma parte amputada, envolva-a num pano limpo e húmido e feche-a num saco. Ponha o saco sobre gelo.',
    noObjectRemoval:
      'Não retire um objeto cravado na ferida. Pressione à volta dele.',
    noTourniquetRelease: 'Não alivie o garrote.',
    noChestWoundCover:
      'Não tape uma ferida aberta no peito, não a encha com pano nem lhe ponha ligaduras.',
    isBleedingHeavily: 'A hemorragia é abundante ou não para.',
    rinseCut: 'Lave o corte com água da torneira.',
    dryAroundWound: 'Seque a pele à volta da ferida.',
    coverWound: 'Cubra a ferida com um penso esterilizado.',
    leanForward: 'Sente a pessoa, com o tronco inclinado para a frente.',
    pinchNose: 'Aperte o nariz logo acima das narinas durante 10 a 15 minutos.',
    hasLongNosebleed:
      'A hemorragia é muito abundante ou dura mais de 15 minutos.',
    hasComplicatedNosebleed:
      'A hemorragia surge após uma pancada na cabeça, ou com tonturas ou falta de ar.',
    hasNosebleedRisk: 'A pessoa toma anticoagulantes ou tem menos de 2 anos.',

    // Unconscious but breathing
    confirmNormalBreathing:
      'Se a respiração não for normal, ou em caso de dúvida, inicie a reanimação.',
    holdAirwayAfterInjury:
      'Após uma queda de altura ou outro acidente grave, deixe a pessoa de barriga para cima. Levante o maxilar inferior com as pontas dos dedos, para manter a via aérea aberta.',
    turnIfAirwayBlocked:
      'Se a via aérea não se mantiver aberta, por exemplo devido a vómito, vire a pessoa de lado, mesmo que esteja ferida. Mantenha a cabeça alinhada com as costas.',
    kneelBesidePerson:
      'Se não houve um acidente grave, ajoelhe-se junto da pessoa para a virar de lado. Se for uma grávida, ajoelhe-se à esquerda dela.',
    positionNearArm:
      'Ponha o braço mais próximo de si em ângulo reto com o corpo da pessoa.',
    positionFarHand:
      'Cruze o outro braço sobre o peito. Segure as costas dessa mão contra a face mais próxima de si.',
    rollOntoSide:
      'Dobre o joelho mais afastado e puxe-o para rodar a pessoa na sua direção. Uma grávida fica sobre o lado esquerdo.',
    tiltHeadBack: 'Incline a cabeça para trás e levante o queixo.',
    holdInfantOnSide:
      'Se não houve um acidente grave, segure o bebé de lado nos seus braços, com a cabeça alinhada com o corpo.',
    recheckBreathing:
      'Verifique a respiração pelo menos a cada minuto. Se deixar de ser normal, inicie a reanimação.',
    noSideIfGasping:
      'Não deite de lado quem só arqueja. Precisa de reanimação.',

    // Chest pain
    sitPersonDown: 'Sente a pessoa e mantenha-a em repouso.',
    helpWithAnginaMedicine:
      'Se a pessoa tiver o seu próprio medicamento para a angina de peito, ajude-a a tomá-lo.',
    askAboutAspirin: 'Pergunte ao operador do 112 sobre a aspirina.',
    noEffort: 'Não a deixe andar nem fazer esforços.',
    noOwnTransport: 'Não vá para o hospital pelos seus próprios meios.',
    hasChestPain:
      'Há dor súbita no peito, mesmo que tenha durado só alguns minutos.',
    hasHeartAttackSigns:
      'A dor passa para o braço, as costas ou o maxilar, ou vem com suores frios, náuseas ou vómitos.',
    hasFaintHeartSigns:
      'Suspeita de enfarte. Em mulheres, idosos e pessoas com diabetes, pode parecer uma indigestão.',

    // Stroke
    checkFace: 'Peça à pessoa que sorria. A boca fica descaída de um lado?',
    checkArms: 'Peça-lhe que levante os dois braços. Falta força num deles?',
    checkSpeech: 'Peça-lhe que diga alguma coisa. Tem dificuldade em falar?',
    callOnStrokeSign: 'Basta um destes sinais: ligue já 112.',
    noteOnsetTime: 'Registe a hora a que os sinais começaram.',
    settleComfortably: 'Ponha a pessoa confortável, onde não possa cair.',
    hasStrokeSign:
      'A boca está descaída, falta força num braço ou é difícil falar.',
    hasOtherStrokeSign:
      'Há perda súbita de visão ou de equilíbrio, ou uma dor de cabeça súbita e forte.',
    hadStrokeSign: 'Surgiu algum destes sinais, mesmo que já tenha passado.',

    // Allergic reaction
    useInjector:
      'Se a pessoa tiver uma caneta de adrenalina, use-a já, mesmo na dúvida. Injete a meio da parte de fora da coxa, como indica o rótulo. Não precisa de tirar roupa fina.',
    callForAnaphylaxis: 'Ligue já 112, com ou sem caneta. Diga «anafilaxia».',
    layWithLegsRaised:
      'Deite a pessoa com as pernas elevadas. Uma grávida fica sobre o lado esquerdo.',
    sitIfBreathless:
      'Se lhe custar respirar, deixe-a sentar-se com as pernas esticadas.',
    removeTrigger: 'Afaste a causa da reação, se puder.',
    useSecondInjector:
      'Não melhorou 5 minutos após a injeção? Use uma segunda caneta, na outra coxa.',
    noStanding:
      'Não a deixe levantar-se nem mudar bruscamente de posição, mesmo que se sinta melhor.',
    hasAirwaySwelling:
      'Há pieira, falta de ar, rouquidão, dificuldade em engolir, ou língua ou garganta inchada.',
    hasCirculationSigns:
      'A pessoa fica pálida ou confusa, sente-se a desmaiar ou perde os sentidos.',
    hasSuspectedAnaphylaxis:
      'Suspeita de uma reação grave, por exemplo urticária com dor de barriga ou vómitos após uma picada ou um alergénio conhecido.',
    hasReturningReaction:
      'Os sinais voltam. Pode acontecer nos 3 dias seguintes.',
    helpWithAllergyMedicine:
      'Ajude a pessoa a tomar o seu medicamento habitual para a alergia.',
    watchForWorsening:
      'Continue a vigiá-la. Uma reação ligeira pode tornar-se grave em minutos.',
    noRubbing: 'Não esfregue a pele.',
    hasHivesAfterSting:
      'A urticária espalha-se por todo o corpo após uma picada.',
    hasLastingHives: 'A urticária incomoda e dura um par de dias.',

    // Drowning
    passFloatingObject: 'Não entre na água. Atire ou estenda algo que flutue.',
    giveBreathsOnLand:
      'Já em terra: se a pessoa não responder e não respirar normalmente, dê 5 sopros boca a boca. Depois inicie a reanimação, com 2 sopros a cada 30 compressões.',
    explainRescueBreath:
      'Para dar um sopro: cabeça para trás, queixo para cima, aperte o nariz e sopre para a boca até o peito subir. Num bebé, mantenha a cabeça direita e sopre para a boca e o nariz.',
    dryChestForAed: 'Se usar um desfibrilhador (DAE), seque primeiro o peito.',
    warmAfterRescue:
      'Se a pessoa respirar normalmente, tire-lhe a roupa molhada e mantenha-a aquecida.',
    turnIfDrowsy:
      'Se estiver sonolenta, a respirar normalmente e sem lesões, deite-a de lado.',
    noUntrainedRescue:
      'Não entre na água se não tiver formação em salvamento aquático.',
    isInTroubleInWater: 'Alguém está em dificuldades na água.',
    hasLateDrowningSigns:
      'Nas horas seguintes há falta de ar, pieira, tosse persistente, dor no peito, sonolência ou confusão.',
    floatInCurrent: 'Não lute contra a corrente. Flutue.',
    shoutForHelp: 'Grite por ajuda.',
    swimSideways: 'Nade paralelamente à praia até a corrente deixar de puxar.',
    swimAshore: 'Volte para terra longe da corrente.',

    // Seizure
    noteSeizureTime: 'Registe a hora a que a convulsão começou.',
    clearObjects: 'Afaste tudo o que possa magoar a pessoa.',
    padHead: 'Ponha algo macio debaixo da cabeça.',
    loosenCollar: 'Tire-lhe os óculos e desaperte o colarinho.',
    callForSeizure:
      'Ligue 112 se for a primeira convulsão, se durar mais de 5 minutos, se for uma criança ou se tiver dúvidas.',
    checkBreathingAfterSeizure:
      'Quando a convulsão parar, verifique a respiração. Se não for normal, ligue 112 e inicie a reanimação.',
    turnAfterSeizure: 'Se a pessoa respirar normalmente, deite-a de lado.',
    stayUntilRecovered: 'Fique com ela até recuperar por completo.',
    noRestraint:
      'Não a segure à força e só a mude de sítio se ela estiver em perigo.',
    noObjectInMouth:
      'Não lhe ponha nada na boca, não puxe a língua nem dê de beber.',
    hasLongSeizure: 'A convulsão dura mais de 5 minutos, ou segue-se outra.',
    hasFirstSeizure: 'É a primeira convulsão, ou tem alguma dúvida.',
    hasPoorRecovery:
      'A pessoa não acorda, está ferida ou não respira normalmente.',
    hasSeizureRisk:
      'É uma criança, uma grávida, ou alguém com diabetes ou febre alta, ou que consumiu álcool ou drogas.',
    hasUsualSeizure:
      'A pessoa tem epilepsia conhecida, teve a sua crise curta habitual e recuperou por completo.',

    // Hypothermia
    shelterFromCold: 'Leve a pessoa com cuidado para um abrigo, fora do vento.',
    insulateFromGround: 'Ponha algo entre a pessoa e o chão frio.',
    replaceWetClothes: 'Troque com cuidado a roupa molhada por roupa seca.',
    coverBodyAndHead: 'Cubra o corpo e a cabeça, deixando a cara livre.',
    giveWarmDrink:
      'Se estiver bem acordada e conseguir engolir, dê-lhe uma bebida morna e doce.',
    warmGradually:
      'Se continuar fria mas deixar de tremer, está a piorar. Aqueça-a aos poucos, com um cobertor elétrico, se tiver.',
    noRoughHandling: 'Não esfregue a pele nem mova a pessoa bruscamente.',
    noDirectHeat: 'Não dê um banho quente nem ponha objetos quentes na pele.',
    noAlcohol: 'Não dê álcool.',
    hasSuspectedHypothermia:
      'Suspeita de hipotermia: a pessoa está fria e treme, ou está descoordenada, lenta ou confusa.',

    // Burns
    stopBurning:
      'Afaste a causa da queimadura sem se pôr em risco. Se a roupa estiver a arder: parar, deitar e rolar.',
    coolBurn: 'Arrefeça a queimadura com água corrente durante 20 minutos.',
    callForSevereBurn:
      'Enquanto arrefece, ligue 112 se a queimadura for causada por chamas, for profunda, for maior do que a mão da pessoa, ou for na cara, na garganta ou nos genitais.',
    removeJewellery:
      'Enquanto arrefece, retire a roupa e as joias próximas, exceto se estiverem coladas à pele.',
    keepBodyWarm: 'Mantenha o resto do corpo aquecido.',
    coverBurn:
      'Depois de arrefecer, pouse película aderente ou um pano limpo e molhado na queimadura, sem apertar.',
    noIceOnBurn:
      'Não use gelo nem água gelada, e não ponha uma criança num banho frio.',
    noCream: 'Não ponha manteiga, óleo nem creme na queimadura.',
    noBlisterBursting: 'Não rebente as bolhas.',
    noFilmWrapping:
      'Não enrole a película à volta de um membro nem a ponha na cara.',
    hasLargeBurn:
      'A queimadura é profunda, branca ou carbonizada, ou maior do que a mão da pessoa.',
    hasCriticalBurnSite:
      'A queimadura é na cara, na boca, na garganta ou nos genitais, ou perto deles.',
    hasDangerousBurnCause:
      'A queimadura foi causada por chamas, produtos químicos ou eletricidade.',
    hasBlisters:
      'Há bolhas, ou a queimadura é numa mão, num pé ou numa articulação.',
    hasBurnRisk: 'A pessoa tem menos de 5 ou mais de 60 anos, ou tem diabetes.',
    protectFromChemical: 'Proteja-se primeiro, com luvas, se tiver.',
    brushOffPowder:
      'Se o produto for um pó seco, escove-o da pele. Não lhe toque com as mãos nuas.',
    startRinsing:
      'Lave já a pele ou os olhos atingidos com água corrente. Continue a lavar durante os passos seguintes.',
    removeSoiledClothes: 'Retire a roupa contaminada com o produto.',
    rinseChemicalBurn: 'Lave a pele com água corrente até a dor aliviar.',
    rinseEyes:
      'Se os olhos foram atingidos, lave-os com água corrente durante 15 minutos, com as pálpebras abertas.',
    callWhileRinsing: 'Ligue 112 em alta voz enquanto lava.',
    cutPower: 'Desligue a corrente antes de tocar na pessoa.',
    noHighVoltageApproach:
      'Não se aproxime de quem está em contacto com alta tensão, como uma linha elétrica. Mantenha a distância e ligue 112.',

    // Heat illness
    moveToCoolArea: 'Leve a pessoa para um local fresco ou para a sombra.',
    removeOuterClothes: 'Tire-lhe a roupa exterior.',
    immerseInColdWater:
      'Arrefeça-a já. O melhor é água fria até ao pescoço, segurando sempre a cabeça fora de água.',
    coolByOtherMeans:
      'Se não for possível, use um duche frio, lençóis molhados em água gelada ou sacos de gelo, ou borrife-a e faça-lhe vento.',
    continueCooling:
      'Arrefeça até a temperatura ficar abaixo de 39 °C. Sem termómetro, arrefeça durante 15 minutos ou até a pessoa ficar lúcida, o que acontecer primeiro.',
    noDrinkIfDrowsy: 'Não dê de beber a quem não esteja bem acordado.',
    noFeverMedicine: 'Não dê aspirina nem paracetamol.',
    hasHeatStrokeSigns:
      'A pessoa está confusa, tem um comportamento estranho, tem uma convulsão ou não responde.',
    hasHighTemperature:
      'A temperatura passa dos 39 °C, a pessoa deixa de suar ou não consegue beber sem vomitar.',
    restInCoolArea: 'Faça a pessoa parar e descansar num local fresco.',
    coolSkin: 'Refresque-lhe a pele com água e faça-lhe vento.',
    giveWater: 'Se estiver bem acordada, dê-lhe água a beber.',
    callIfNoImprovement:
      'Fique com ela. Ligue 112 se ficar confusa, ou se não melhorar ao fim de 30 minutos.',
    hasNoImprovement: 'A pessoa não melhora ao fim de 30 minutos.',
    hasRemainingConcern:
      'A pessoa está a recuperar, mas a situação ainda causa preocupação.',
    hasHeatRisk:
      'A pessoa tem uma doença crónica ou tem de limitar os líquidos.',

    // Poisoning
    endExposure: 'Afaste a pessoa do produto tóxico, se for seguro para si.',
    callIfSeriouslyIll:
      'Ligue já 112 se a pessoa estiver sonolenta, não responder, tiver uma convulsão ou dificuldade em respirar, ou tiver engolido uma pilha de botão.',
    callPoisonCentre:
      'Caso contrário, ligue sem demora para o Centro de Informação Antivenenos (CIAV).',
    describePoisoning:
      'Tenha a embalagem consigo. Diga quem, o quê, quanto, quando, onde e como.',
    rinseMouth: 'Se a pessoa estiver acordada, peça-lhe que bocheche e cuspa.',
    layOnLeftSide: 'Deite-a sobre o lado esquerdo.',
    washSkin: 'Lave bem a pele com muita água.',
    noVomiting: 'Não provoque o vómito.',
    noAntidote:
      'Não dê leite, água nem carvão ativado, a não ser por indicação do CIAV ou do 112.',
    noMouthToMouth:
      'Não faça boca a boca em caso de cianeto, sulfureto de hidrogénio, produtos corrosivos ou pesticidas organofosforados.',
    noEyeProducts: 'Não ponha nada nos olhos além de água.',
    hasSeverePoisoning:
      'A pessoa está sonolenta, não responde, tem uma convulsão ou parece gravemente doente.',
    hasSwallowedBattery: 'Foi engolida uma pilha de botão.',
    isPoisonCentreUnreachable: 'Não consegue contactar o CIAV.',

    // Smoke and carbon monoxide
    leaveSmoke: 'Afaste a pessoa do fumo e do calor, se for seguro para si.',
    callAfterSmoke:
      'Se a pessoa tiver queimaduras na cara ou dificuldade em respirar, ou estiver confusa ou sonolenta, ligue já 112.',
    stayIndoors:
      'Se só o fumo de um incêndio rural chegar até si, fique em casa com portas e janelas fechadas. Saia se as autoridades mandarem.',
    recirculateAir: 'Se tiver ar condicionado, ponha-o em recirculação.',
    wearMask: 'Se tiver de sair para o fumo, use uma máscara N95.',
    continueLungMedicine:
      'Quem tem asma ou DPOC deve manter a medicação habitual.',
    noMilk: 'Não conte com o leite. Não é remédio para o fumo.',
    noIndoorBurning: 'Não queime nada dentro de casa.',
    hasSevereSmokeSigns:
      'A pessoa tem queimaduras na cara, está confusa ou sonolenta, ou não responde.',
    hasOtherSmokeSigns:
      'A pessoa inalou fumo, mas não tem nenhum dos sinais que exigem o 112.',
    goOutside: 'Leve já toda a gente para o ar livre.',
    stayOutside:
      'Fique no exterior até os serviços de emergência dizerem que pode voltar a entrar.',
    noIndoorGenerator:
      'Nunca ligue um gerador em espaços fechados. Mantenha-o a pelo menos 6 metros da casa, com o escape virado para o lado oposto.',
    hasMonoxideSigns:
      'Suspeita de monóxido de carbono: alguém tem dor de cabeça, tonturas, náuseas, fraqueza, confusão ou sonolência.',

    // Fractures and head injury
    supportLimb:
      'Na dúvida, trate como fratura. Mantenha o membro imóvel, na posição em que o encontrou.',
    callForSevereFracture:
      'Ligue 112 se o membro estiver deformado, se o osso estiver à vista, se a dor for intensa, ou se puder haver fratura da coxa, da anca ou da bacia.',
    padLimb:
      'Apoie as articulações acima e abaixo da lesão com algo almofadado.',
    coverOpenFracture:
      'Se houver uma ferida aberta, cubra-a com um pano limpo. Pressione à volta do osso, não sobre ele.',
    coolClosedInjury:
      'Se a pele estiver intacta, aplique um saco de gelo envolto num pano, durante 20 minutos no máximo.',
    splintForTransport:
      'Ponha uma tala se a pessoa tiver de ser transportada por terreno irregular.',
    getFractureCare:
      'Procure cuidados médicos para qualquer possível fratura ou luxação.',
    noStraightening: 'Não tente endireitar o osso.',
    noUnsupportedMove:
      'Não mova a pessoa antes de a lesão estar apoiada, exceto se ela estiver em perigo.',
    noLegRaising:
      'Não eleve as pernas se houver lesão numa perna, na anca ou na bacia.',
    hasDeformedLimb:
      'O membro está deformado, vê-se o osso, ou a dor ou o inchaço são intensos.',
    hasMajorFracture:
      'A lesão é na coxa, na anca, na bacia, no pescoço ou nas costas.',
    hasOtherFracture: 'Suspeita de qualquer outra fratura ou luxação.',
    keepHeadStill:
      'Se a pessoa estiver acordada, peça-lhe que fique quieta e não mexa a cabeça.',
    openAirwayWithJawThrust:
      'Se não responder, levante o maxilar inferior com as pontas dos dedos, para abrir a via aérea. Respirar é mais importante do que manter o pescoço imóvel.',
    noForcedPosition: 'Não force a cabeça nem o pescoço para nenhuma posição.',
    noMoveWithSpineInjury:
      'Não mova a pessoa, exceto se estiver em perigo ou se for preciso ajudá-la a respirar.',
    hasSuspectedSpineInjury:
      'Suspeita de qualquer lesão no pescoço ou nas costas.',
    checkHeadInjurySigns:
      'Se a pessoa perdeu os sentidos, mesmo por instantes, ou não parece a mesma, ligue já 112.',
    protectNeck:
      'Se o pescoço também puder estar lesionado, peça-lhe que não mexa a cabeça.',
    watchAfterHeadInjury: 'Vigie-a durante 24 horas, mesmo que pareça bem.',
    hasAlteredConsciousness:
      'Há perda de consciência, uma convulsão, ou alteração do comportamento ou da fala.',
    hasConcussionSigns:
      'A pessoa vomita mais de uma vez, ou tem alterações da visão ou uma dor de cabeça forte que não passa.',
    hasLimbWeakness: 'Há fraqueza ou formigueiro num braço ou numa perna.',
    hasFluidFromEar:
      'Sai sangue ou líquido transparente do nariz ou de um ouvido.',

    // Bites and stings
    hasAnaphylaxisSigns:
      'Há sinais de alergia grave: pieira, língua ou garganta inchada, ou sensação de desmaio.',
    escapeSwarm: 'Se houver um enxame, corra para um abrigo.',
    scrapeSting: 'Se o ferrão ainda estiver na pele, raspe-o com um cartão.',
    callForMouthSting:
      'Picada na boca ou na garganta? Ligue 112 e chupe gelo enquanto espera.',
    washWithSoap: 'Lave a zona com sabão e água corrente.',
    applyColdPack: 'Arrefeça a zona com um saco de gelo envolto num pano.',
    removeRings: 'Retire anéis, relógios e tudo o que aperte perto da zona.',
    callForSevereAllergy:
      'Pieira, língua ou garganta inchada, ou sensação de desmaio, agora ou mais tarde? Ligue 112: pode ser uma reação alérgica grave.',
    noSqueezingSting: 'Não esprema o ferrão, não use pinça nem coce.',
    hasMouthSting: 'A picada é na boca ou na garganta.',
    hasManyStings:
      'Há muitas picadas, ou a reação piora nas primeiras 24 horas.',
    hasLargeSwelling:
      'O inchaço tem mais de 10 cm, ou os lábios ou as pálpebras incham muito.',
    askLifeguard: 'Saia da água. Peça ajuda a um nadador-salvador, se houver.',
    soakInHotWater:
      'Mergulhe a zona em água tão quente quanto suportar, a 45 °C no máximo, durante 30 a 90 minutos.',
    removeSpines: 'Retire os espinhos grandes com uma pinça.',
    noWeeverIce:
      'Não use gelo, não toque nos espinhos com as mãos nuas nem feche a ferida.',
    hasSevereSeaSting:
      'Há dor no peito, uma convulsão, vómitos, ou inchaço ou hemorragia graves.',
    hasLastingSeaSting:
      'A dor não alivia, ou a picada é na cara ou nos genitais.',
    hasSpineNearJoint:
      'Há um espinho cravado perto de uma articulação ou de um tendão.',
    rinseWithSeaWater:
      'Lave a zona com água do mar, não com água doce. Não esfregue.',
    removeTentacles: 'Retire os tentáculos com uma pinça.',
    scrapeSkin: 'Raspe suavemente a pele com um cartão.',
    warmJellyfishSting:
      'Aplique calor, a 45 °C no máximo, durante 20 a 30 minutos. Se não tiver nada quente, use um saco de gelo envolto num pano.',
    noVinegar: 'Não use vinagre nem urina.',
    noFreshWater: 'Não use água doce, álcool nem amoníaco.',
    noRubbingOrBandage: 'Não esfregue a zona nem ponha ligaduras.',
    warmManOWarSting:
      'Aplique uma compressa quente, a 40 °C, durante cerca de 20 minutos. Só para este animal, o IPMA indica vinagre não diluído como alternativa.',
    noTouchingManOWar: 'Não toque no animal, mesmo que esteja morto.',
    needsStingCheck:
      'É aconselhável observação médica após qualquer picada deste animal.',
    lieStill: 'Deite a pessoa e mantenha-a quieta.',
    keepBittenLimbStill:
      'Mantenha o membro mordido imóvel, ao nível do coração ou abaixo.',
    carryPerson:
      'Se for preciso deslocar a pessoa, transporte-a. Não a deixe andar.',
    photographSnake:
      'Fotografe a cobra apenas se for seguro. Não tente apanhá-la.',
    noTourniquet: 'Não use garrote nem ligadura apertada.',
    noIceOrHeat: 'Não aplique gelo nem calor.',
    noCuttingOrSucking: 'Não corte nem chupe a mordedura.',
    hasSnakeBite: 'Uma cobra mordeu alguém. Ligue sempre.',
    stopBiteBleeding:
      'Se a ferida sangrar muito, pressione-a com força e ligue 112.',
    callHealthLineForBite:
      'Se a mordedura rasgou a pele, ligue para a linha de saúde.',
    noApproachingStrays: 'Não se aproxime de animais vadios.',
    hasBrokenSkin: 'A mordedura rasgou a pele.',
    hasRabiesExposure:
      'A mordedura, o arranhão ou a lambidela aconteceu num país com raiva. Ligue sem demora.',
    hasBatContact:
      'Um morcego mordeu, arranhou ou lambeu a pessoa, mesmo sem deixar marca. Ligue sem demora.',
    gripTick:
      'Logo que possa, agarre a carraça junto à pele com um extrator de carraças ou uma pinça fina.',
    pullTick: 'Puxe devagar e com firmeza até sair.',
    disinfectBite: 'Lave e desinfete a picada.',
    noteTickDate: 'Registe a data e o local da picada.',
    noSqueezingTick: 'Não esprema o corpo da carraça.',
    noTickRemedies: 'Não lhe aplique calor, vaselina, gasolina nem solventes.',
    hasTickFever: 'Surge febre, cansaço ou dor nas articulações após a picada.',
    hasTickRash:
      'Aparecem manchas na pele, um anel vermelho ou uma crosta negra.',
    undressAndShower: 'Dispa a roupa e tome um duche, só com água.',
    liftHairs: 'Retire os pelos da lagarta da pele com fita adesiva.',
    askPoisonCentre:
      'Peça conselho ao Centro de Informação Antivenenos (CIAV).',
    takePetToVet:
      'Se um animal de companhia teve uma lagarta na boca, leve-o já ao veterinário.',
    noApproachingNests: 'Não se aproxime das lagartas nem dos ninhos.',
    hasCaterpillarReaction:
      'A reação na pele é forte, há comichão nos olhos ou a pessoa vomita.',
    keepLimbStill: 'Mantenha o membro picado imóvel.',
  },
};

import type { GuideTexts } from './guideTexts';

export const pt: GuideTexts = {
  sectionTitles: {
    afterwards: 'Depois',
    atHome: 'Em casa',
    avoid: 'O que evitar',
    beachFlags: 'Bandeiras da praia',
    boats: 'Se tem uma embarcação',
    carbonMonoxide: 'Monóxido de carbono',
    driving: 'Se tiver de conduzir',
    evacuation: 'Se houver ordem de evacuação',
    fallenPowerLine: 'Se houver um cabo elétrico caído',
    fireNearHome: 'Se o fogo se aproximar de casa',
    food: 'Alimentos',
    heatStroke: 'Golpe de calor',
    outdoors: 'Ao ar livre',
    personInWater: 'Se alguém cair à água',
    prepare: 'Prepare-se com antecedência',
    ripCurrent: 'Se for arrastado por um agueiro',
    shelterIndoors: 'Se ficar abrigado em casa',
    smoke: 'Fumo',
    surrounded: 'Se ficar cercado pelo fogo',
    vulnerablePeople: 'Pessoas mais vulneráveis',
    warningSigns: 'Sinais naturais de aviso',
  },
  guides: {
    fire: {
      title: 'Incêndio rural',
      summary: 'Como afastar-se, proteger a casa e agir se ficar cercado.',
      topActions: [
        'Se vir um incêndio, mesmo pequeno, afaste-se e ligue 112.',
        'Se as autoridades mandarem sair, saia.',
        'A pé, saia cedo e siga pelos caminhos. Saia da trajetória do fumo.',
        'Tape o nariz e a boca com um pano húmido. Use roupa comprida e seca.',
        'Deixe os acessos livres para os meios de socorro.',
      ],
      sections: {
        surrounded: [
          'Vá para um abrigo. Se não houver, procure uma zona plana, com água ou pouca vegetação.',
          'Respire junto ao chão, através de um pano molhado.',
          'Cubra a cabeça e o corpo.',
        ],
        evacuation: [
          'Ajude as crianças e as pessoas mais frágeis.',
          'Leve o kit de emergência, a identificação e os animais de companhia.',
          'Feche portas e janelas à medida que sai.',
          'Não volte atrás.',
        ],
        fireNearHome: [
          'Avise os vizinhos.',
          'Se houver tempo, molhe as paredes, o telhado e 10 metros à volta da casa.',
          'Afaste a lenha da casa. Afaste também as botijas de gás, mas só se for seguro.',
          'Feche portas, janelas e persianas.',
          'Tape as frestas com toalhas molhadas.',
        ],
        shelterIndoors: [
          'Afaste cortinas e sofás das janelas.',
          'Vá para o lado da casa mais afastado do fogo.',
          'Depois de o fogo passar, verifique o telhado e a zona em redor.',
        ],
        driving: [
          'Não entre numa zona de incêndio.',
          'Se for surpreendido pelo fogo, feche as janelas e a ventilação e acenda as luzes.',
          'Nunca circule em contramão.',
          'Se a estrada estiver bloqueada, pare junto a uma estrutura sólida ou em terreno limpo ou já ardido.',
          'Depois, fique no carro com o motor ligado e ligue 112.',
        ],
        smoke: [
          'Ligue 112 se alguém tiver queimaduras na cara, dificuldade em respirar ou não estiver totalmente consciente.',
          'Se só o fumo chegar até si, fique em casa com portas e janelas fechadas.',
          'Ponha o ar condicionado em recirculação. Não queime nada dentro de casa.',
          'Se tiver de sair, use uma máscara N95.',
          'Se tem asma ou DPOC, mantenha a sua medicação.',
        ],
      },
    },
    flood: {
      title: 'Cheias',
      summary: 'O que fazer antes, durante e depois de uma cheia.',
      topActions: [
        'Não entre em zonas inundadas, a pé ou de carro.',
        'Se a água estiver a subir, vá para um ponto alto.',
        'Desligue a água, o gás e a eletricidade, mas só se for seguro.',
      ],
      sections: {
        avoid: ['Não vá ver a cheia.', 'Não faça chamadas desnecessárias.'],
        prepare: [
          'Saiba onde fica o ponto alto mais próximo.',
          'Tenha água e alimentos para 2 a 3 dias.',
          'Coloque os objetos de valor em sítios mais altos.',
        ],
        afterwards: [
          'Beba água engarrafada.',
          'Não coma alimentos que tenham estado em contacto com a água da cheia.',
          'Não ande descalço.',
        ],
      },
    },
    earthquake: {
      title: 'Sismo',
      summary: 'Como proteger-se durante o abalo e depois dele.',
      topActions: [
        'Baixe-se, proteja a cabeça e aguarde, bem agarrado, até o abalo parar.',
        'Dentro de um edifício, abrigue-se debaixo de uma mesa resistente, longe de vidros.',
        'Durante o abalo, não corra para a saída nem use escadas ou elevadores.',
        'Na rua, afaste-se de edifícios, muros e postes.',
        'Se estiver a conduzir, pare num local aberto e fique no carro.',
        'Junto à costa, vá de imediato para um ponto alto após um sismo forte ou longo. Pode seguir-se um tsunami.',
      ],
      sections: {
        afterwards: [
          'Conte com réplicas.',
          'Verifique se há feridos.',
          'Não faça lume. Pode haver fugas de gás.',
          'Desligue o gás, a água e a eletricidade.',
          'Não use elevadores.',
          'Telefone só em caso de emergência.',
        ],
        prepare: [
          'Combine um plano e um ponto de encontro com a família.',
          'Fixe os móveis pesados.',
          'Tenha um kit de emergência pronto.',
          'Aprenda a desligar o gás, a água e a eletricidade.',
        ],
      },
    },
    tsunami: {
      title: 'Tsunami',
      summary: 'Como reconhecer os sinais junto à costa e para onde ir.',
      topActions: [
        'Vá de imediato para um ponto alto ou para longe da costa se houver um aviso de tsunami, um sismo forte ou longo, ou se o mar recuar de repente.',
        'Não espere por uma ordem oficial. Pode ter menos de 20 minutos.',
        'Se houver um percurso de evacuação sinalizado, siga-o até ao ponto de encontro.',
        'Se não conseguir chegar a um ponto alto, suba aos últimos andares de um edifício de betão armado.',
        'Fique lá até as autoridades declararem o fim do perigo. Podem vir mais ondas.',
      ],
      sections: {
        warningSigns: [
          'Sente um sismo muito forte ou longo.',
          'O mar recua de repente.',
          'Ouve um ruído forte vindo do mar.',
        ],
        afterwards: [
          'Mantenha-se longe da costa, dos estuários e dos rios. As ondas podem continuar durante muitas horas.',
          'Tenha cuidado com a água contaminada.',
        ],
        prepare: [
          'Planeie o percurso até um ponto alto, a partir de casa e da praia.',
          'Conheça os sinais de aviso locais.',
        ],
      },
    },
    powerCut: {
      title: 'Apagão',
      summary:
        'Como evitar gases tóxicos, manter-se informado e conservar os alimentos.',
      topActions: [
        'Use o gerador só ao ar livre, a pelo menos 6 metros da casa, com o escape virado para o lado oposto.',
        'Nunca use um grelhador ou um fogão de campismo dentro de casa ou numa garagem.',
        'Poupe a bateria do telemóvel. Use-o só quando precisar.',
        'Acompanhe as notícias num rádio a pilhas.',
      ],
      sections: {
        carbonMonoxide: [
          'O monóxido de carbono não tem cheiro nem cor. Causa dor de cabeça, tonturas, náuseas, fraqueza, confusão ou sonolência.',
          'Se alguém tiver estes sinais, leve todos para o ar livre e ligue 112.',
          'Fique no exterior até os serviços de emergência autorizarem o regresso.',
        ],
        atHome: [
          'Mantenha as velas longe de tudo o que possa arder.',
          'Desligue o fogão e tire os aparelhos da tomada. Um pico de tensão pode danificá-los quando a energia voltar.',
          'Deixe uma luz ligada, para saber quando a energia volta.',
        ],
        food: [
          'Mantenha o frigorífico e o congelador fechados.',
          'Um frigorífico fechado mantém os alimentos frios cerca de 4 horas.',
          'Um congelador fechado mantém o frio cerca de 48 horas se estiver cheio, ou 24 horas se estiver meio cheio.',
        ],
        driving: [
          'Faça só as deslocações necessárias. Os semáforos podem estar desligados.',
        ],
        prepare: [
          'Se depende de um aparelho médico elétrico ou de medicamentos refrigerados, tenha um plano alternativo.',
          'Tenha água e alimentos para 3 dias.',
          'Tenha à mão uma lanterna, um rádio a pilhas e uma bateria externa carregada.',
        ],
      },
    },
    rain: {
      title: 'Chuva forte',
      summary: 'Cheias rápidas, deslizamentos de terra e água na estrada.',
      topActions: [
        'Não atravesse zonas inundadas, a pé ou de carro. A água pode arrastá-lo e esconde buracos e caixas de esgoto abertas.',
        'Conduza devagar e conte com lençóis de água na estrada.',
        'Esteja atento a cheias rápidas e deslizamentos de terra. As caves e outros espaços subterrâneos podem inundar.',
        'Tenha especial cuidado junto a áreas ardidas recentemente.',
      ],
      sections: {
        prepare: [
          'Desobstrua os sistemas de escoamento, para a água poder correr.',
          'Arrume tudo o que possa ser arrastado pela água.',
        ],
      },
    },
    wind: {
      title: 'Vento forte',
      summary: 'Queda de árvores, objetos projetados e cabos elétricos caídos.',
      topActions: [
        'Mantenha-se longe de árvores, a pé e de carro.',
        'Se puder, fique dentro de casa e adie as atividades ao ar livre.',
        'Antes de o vento aumentar, fixe andaimes, placards e tudo o que esteja solto ou suspenso.',
      ],
      sections: {
        fallenPowerLine: [
          'Afaste-se do cabo e de tudo o que lhe toque, incluindo poças de água.',
          'Ligue 112 e avise as outras pessoas.',
          'Não toque numa pessoa que possa estar em contacto com o cabo.',
          'Se um cabo cair sobre o seu carro, fique lá dentro e não toque em metal.',
          'Saia do carro só se ele se incendiar. Salte para longe sem tocar na parte de fora.',
        ],
        driving: [
          'Reduza a velocidade e mantenha as duas mãos no volante.',
          'Esteja atento a objetos arrastados para a estrada.',
        ],
      },
    },
    thunderstorm: {
      title: 'Trovoada',
      summary: 'Quando e onde abrigar-se dos raios.',
      topActions: [
        'Abrigue-se assim que ouvir um trovão. Se vier menos de 30 segundos após o relâmpago, o perigo é imediato.',
        'Abrigue-se num edifício, longe das janelas, ou num carro fechado de tejadilho rígido, sem tocar em metal.',
        'Afaste-se de árvores isoladas, cumes, campo aberto, praias e água.',
        'Espere 30 minutos após o último trovão antes de sair.',
      ],
      sections: {
        outdoors: ['Afaste-se de objetos metálicos.', 'Não ande de bicicleta.'],
        atHome: [
          'Desligue os aparelhos elétricos.',
          'Não tome banho nem duche.',
        ],
      },
    },
    coastal: {
      title: 'Agitação marítima',
      summary: 'Ondas altas, agueiros e o significado das bandeiras da praia.',
      topActions: [
        'Mantenha-se longe da orla costeira. Não passeie junto ao mar.',
        'Não vá para molhes ou pontões.',
        'Não nade, nem faça surf ou qualquer outra atividade no mar.',
        'Não pesque em falésias ou arribas.',
      ],
      sections: {
        personInWater: [
          'Não entre na água.',
          'Ligue 112.',
          'A partir de um local seguro, faça-lhe chegar algo que flutue.',
        ],
        ripCurrent: [
          'Não nade contra a corrente.',
          'Flutue e peça ajuda.',
          'Nade paralelamente à praia até deixar de ser puxado.',
          'Depois, saia da água longe da corrente.',
        ],
        boats: [
          'Regresse ao porto antes de o mar piorar.',
          'Reforce a amarração.',
        ],
        beachFlags: [
          'Bandeira vermelha: não entre na água.',
          'Bandeira amarela: não nade. Fique onde tem pé.',
          'Bandeira verde: pode nadar.',
          'As bandeiras vermelhas e amarelas (bicolores) marcam a zona de banhos mais segura.',
          'Bandeira de xadrez: o nadador-salvador está ausente.',
        ],
      },
    },
    heat: {
      title: 'Calor',
      summary:
        'Como manter-se fresco, com quem ter cuidado e quando ligar 112.',
      topActions: [
        'Beba água antes de ter sede e evite o álcool.',
        'Evite o sol direto entre as 11:00 e as 17:00.',
        'Passe 2 a 3 horas por dia num local fresco.',
        'Nunca fique num carro estacionado nem deixe lá ninguém.',
      ],
      sections: {
        heatStroke: [
          'Ligue 112 se, com o calor, alguém ficar confuso, tiver convulsões ou não responder.',
          'Leve a pessoa para a sombra, tire-lhe a roupa exterior e arrefeça-lhe o corpo de imediato com água fria.',
        ],
        atHome: [
          'Mantenha as persianas fechadas durante o dia.',
          'Areje a casa ao anoitecer.',
        ],
        outdoors: [
          'Evite grandes esforços físicos.',
          'Use roupa larga e chapéu.',
          'Aplique protetor solar de fator 30 ou superior a cada 2 horas.',
          'Não trabalhe sozinho ao ar livre.',
        ],
        vulnerablePeople: [
          'Esteja atento a crianças, idosos, pessoas isoladas, grávidas e doentes crónicos.',
          'Mantenha os bebés com menos de 6 meses fora do sol.',
          'Se tem uma doença crónica ou restrição de líquidos, peça conselho à linha de saúde.',
        ],
      },
    },
    cold: {
      title: 'Frio',
      summary: 'Como manter-se quente e aquecer a casa em segurança.',
      topActions: [
        'Ventile as divisões com lareira ou aquecedor a gás.',
        'Desligue os aquecedores antes de dormir ou de sair.',
        'Use várias camadas de roupa, gorro e luvas.',
        'Tome refeições e bebidas quentes.',
      ],
      sections: {
        avoid: [
          'Nunca use um aquecedor de exterior dentro de casa.',
          'Nunca use uma braseira numa divisão sem ventilação.',
          'Não fique muito tempo exposto ao frio.',
        ],
        carbonMonoxide: [
          'O monóxido de carbono não tem cheiro nem cor. Causa dor de cabeça, tonturas, náuseas, fraqueza, confusão ou sonolência.',
          'Se alguém tiver estes sinais, leve todos para o ar livre e ligue 112.',
          'Fique no exterior até os serviços de emergência autorizarem o regresso.',
        ],
        vulnerablePeople: [
          'Esteja atento a crianças, idosos, doentes e pessoas em situação de sem-abrigo.',
        ],
        driving: ['Esteja atento ao gelo na estrada.'],
      },
    },
    snow: {
      title: 'Neve',
      summary: 'Quem deve evitar a estrada e o que levar se tiver de conduzir.',
      topActions: [
        'Evite as estradas com neve.',
        'Sobretudo, não viaje nelas com crianças, idosos ou pessoas dependentes.',
        'Não circule na neve com veículos pesados, com reboque ou com tração traseira.',
      ],
      sections: {
        driving: [
          'Verifique primeiro os pneus e o aquecimento.',
          'Leve correntes de neve.',
          'Saia com bastante combustível.',
          'Leve alimentos e os seus medicamentos.',
        ],
      },
    },
    fog: {
      title: 'Nevoeiro',
      summary: 'Como conduzir com pouca visibilidade.',
      topActions: [
        'Se estiver a conduzir, reduza a velocidade.',
        'Aumente a distância para o veículo da frente.',
        'Use os médios ou as luzes de nevoeiro.',
      ],
      sections: {
        avoid: ['Não use os máximos.', 'Não faça travagens bruscas.'],
      },
    },
  },
  kitItems: {
    water: {
      name: 'Água potável',
      detail: '3 litros por pessoa, por dia',
    },
    food: {
      name: 'Alimentos de longa duração',
      detail: 'Conservas, bolachas, frutos secos',
    },
    medicines: {
      name: 'A sua medicação habitual',
    },
    firstAidKit: {
      name: 'Estojo de primeiros socorros',
    },
    torch: {
      name: 'Lanterna',
      detail: 'Com pilhas de reserva',
    },
    radio: {
      name: 'Rádio portátil',
      detail: 'A pilhas ou de manivela',
    },
    powerBank: {
      name: 'Bateria externa',
      detail: 'Carregada, com cabo para o telemóvel',
    },
    whistle: {
      name: 'Apito',
      detail: 'Para pedir ajuda',
    },
    penknife: {
      name: 'Canivete',
    },
    toiletries: {
      name: 'Artigos de higiene',
    },
    documents: {
      name: 'Cópias dos documentos importantes',
    },
    contacts: {
      name: 'Contactos de emergência em papel',
    },
    cash: {
      name: 'Dinheiro',
      detail: 'Os pagamentos com cartão podem falhar',
    },
  },
};

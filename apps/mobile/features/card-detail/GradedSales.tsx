import { GRADING_COMPANIES, type GradingCompany } from '@tcscan/contracts/cards';
import type { CardPrices, GradedValue } from '@tcscan/contracts/prices';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Row, Segmented, Sheet, Text } from '@/components/ui';
import { countOf, formatDate } from '@/lib/format';
import { useMoney } from '@/lib/money';
import { SectionNote } from '@/features/cards/SectionNote';

const COMPANIES = GRADING_COMPANIES.map((value) => ({ value, label: value }));

function basisOf({ soldOn }: GradedValue): string {
  if (soldOn.length === 0) return 'Only sales of unknown variant';
  const dates = [...new Set([...soldOn.slice(-1), ...soldOn.slice(0, 1)])]
    .map(formatDate)
    .join(' to ');
  return `${countOf(soldOn.length, 'sale')}, ${dates}`;
}

/** Each grade's value at one company. A tap lists the sales behind it. */
export function GradedSales({
  pricing: { gradedValues = [], comps = [] },
}: {
  pricing: CardPrices;
}): ReactElement {
  const money = useMoney();
  const [chosen, setChosen] = useState<GradingCompany>();
  const [openGrade, setOpenGrade] = useState<number>();
  const company = chosen ?? gradedValues[0]?.company;
  if (!company) return <SectionNote>No graded sales of this card are on record.</SectionNote>;

  const grades = gradedValues.filter((graded) => graded.company === company);
  const sales = comps.filter((sale) => sale.company === company && sale.grade === openGrade);
  return (
    <View className="gap-2">
      <Segmented label="Grading company" options={COMPANIES} value={company} onChange={setChosen} />
      {grades.length === 0 && <SectionNote>No {company} sales are on record.</SectionNote>}
      <View>
        {grades.map((graded) => (
          <Row
            key={graded.grade}
            title={`${company} ${graded.grade}`}
            detail={basisOf(graded)}
            onPress={() => setOpenGrade(graded.grade)}
            right={
              <>
                <Text variant="price">{money.format(graded.value)}</Text>
                <Icon icon={CaretRightIcon} size={16} tone="soft" />
              </>
            }
          />
        ))}
      </View>
      <Text variant="caption">A grade's value is the median of its last five sales.</Text>
      <Sheet
        open={sales.length > 0}
        onClose={() => setOpenGrade(undefined)}
        title={`Latest ${company} ${openGrade} sales`}
      >
        <View>
          {sales.map((sale, at) => (
            <Row
              key={at}
              title={formatDate(sale.soldAt)}
              detail={sale.variantUnknown ? 'Variant unknown' : undefined}
              right={<Text variant="price">{money.format(sale.soldPrice)}</Text>}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}

import { TIER_NAMES } from '@tcscan/contracts/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { getTerms } from '@tcscan/contracts/plans';
import { openBrowserAsync } from 'expo-web-browser';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, Icon, QueryView, showError, Tag, Text } from '@/components/ui';
import { cn } from '@/lib/cn';
import { useWide } from '@/lib/layout';
import { serverUrl } from '@/lib/server';
import { useServerInfo } from '@/lib/server-info';
import { useUser } from '@/lib/session/session';
import { billing, type Plan } from './billing';
import { restore, subscribe } from './plan-changes';

function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const current = useUser().tier === plan.tier;
  const change = useMutation({ mutationFn: subscribe, onError: showError });
  const name = TIER_NAMES[plan.tier];
  return (
    <View
      role="region"
      aria-label={`${name} plan`}
      className={cn(
        'gap-3 rounded-card border bg-surface p-4',
        current ? 'border-ink' : 'border-rule',
        useWide() && 'flex-1',
      )}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" role="heading" aria-level={2}>
            {name}
          </Text>
          {current && <Tag label="Your plan" tone="ink" />}
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="figure" className="text-2xl">
            {plan.price}
          </Text>
          <Text variant="small" tone="soft">
            {plan.term}
          </Text>
        </View>
        <Text variant="caption">{plan.renewal}</Text>
      </View>
      <View className="grow gap-1.5">
        {plan.features.map((feature) => (
          <View key={feature} className="flex-row items-center gap-2">
            <Icon icon={CheckIcon} size={14} tone="soft" weight="bold" />
            <Text variant="small" className="flex-1">
              {feature}
            </Text>
          </View>
        ))}
      </View>
      {!current && (
        <Button
          label={plan.tier === 'free' ? 'Switch to Free' : 'Subscribe'}
          variant={plan.tier === 'free' ? 'outline' : 'primary'}
          loading={change.isPending}
          onPress={() => change.mutate(plan.tier)}
        />
      )}
    </View>
  );
}

export function PlansScreen(): ReactElement {
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const restoring = useMutation({ mutationFn: restore, onError: showError });
  const demo = useServerInfo()?.demo;
  const wide = useWide();
  return (
    <Screen
      title="Plans"
      subtitle={demo ? 'Demo: every plan is free here' : undefined}
      back="/more"
    >
      <QueryView query={plans}>
        {(offered) => (
          <View className={cn('gap-3', wide && 'flex-row')}>
            {offered.map((plan) => (
              <PlanCard key={plan.tier} plan={plan} />
            ))}
          </View>
        )}
      </QueryView>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Restore"
          variant="outline"
          className="grow"
          loading={restoring.isPending}
          onPress={() => restoring.mutate()}
        />
        <Button
          label="Subscription terms"
          variant="outline"
          className="grow"
          onPress={() => openBrowserAsync(serverUrl(API_PREFIX + getTerms.path)).catch(showError)}
        />
      </View>
    </Screen>
  );
}

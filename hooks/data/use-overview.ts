import { useSuspenseQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { labelsFrom, type LabelOf } from "@/libs/categories/categories";
import { createMoney, type Money } from "@/libs/money/money";
import type { Category, CategoryBudget } from "@/libs/records";
import type { EventSummary, Overview } from "@/libs/repository";
import { overviewQuery } from "@/state/queries";
import { useServices } from "../app/use-services";
import { useRecord } from "./use-record";

/** The overview is read at launch, so this never has to wait. */
function useOverview<T>(select: (overview: Overview) => T): T {
  return useSuspenseQuery({ ...overviewQuery(useServices()), select }).data;
}

export function useEvents(): EventSummary[] {
  return useOverview(({ events }) => events);
}

export function useEvent(id: string | undefined): EventSummary | undefined {
  return useRecord(useEvents(), id);
}

export function useCategories(): Category[] {
  return useOverview(({ categories }) => categories);
}

export function useLabelOf(): LabelOf {
  const categories = useCategories();
  return useMemo(() => labelsFrom(categories), [categories]);
}

export function useHasPin(): boolean {
  return useOverview(({ settings }) => settings.pinHash !== null);
}

/** The symbol in Settings, which a new event starts with. */
export function useDefaultSymbol(): string {
  return useOverview(({ settings }) => settings.currencySymbol);
}

export function useMoney(symbol: string): Money {
  const { locale } = useServices();
  return useMemo(() => createMoney(locale, symbol), [locale, symbol]);
}

export function useHasSeveralEvents(): boolean {
  return useOverview(({ events }) => events.length > 1);
}

export function useCategoryBudgets(): CategoryBudget[] {
  return useOverview(({ categoryBudgets }) => categoryBudgets);
}

export { CurrencyForm as default } from "@/components/settings/currency-form";

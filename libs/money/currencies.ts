export const COMMON_SYMBOLS = "$ € £ ¥ ₹ ₩ ₱ ₦ R$ CHF kr zł Rp".split(" ");

const WITHOUT_CENTS = new Set(
  `¥ ￥ JP¥ 円 ₩ ￦ 원 ₫ Đ ₲ RP FT
   BIF CLP DJF GNF HUF IDR ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`.split(
    /\s+/,
  ),
);

/** The smallest amount in use, in hundredths: a cent, or a whole yen. */
export function smallestUnitOf(symbol: string): 1 | 100 {
  return WITHOUT_CENTS.has(symbol.toUpperCase().replace(/\.$/, "")) ? 100 : 1;
}

<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/orange" />
    <foreground android:drawable="@drawable/cake" />
    <monochrome android:drawable="@drawable/cake" />
</adaptive-icon>

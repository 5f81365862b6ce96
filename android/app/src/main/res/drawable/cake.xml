<!-- Written by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1080"
    android:viewportHeight="1080">
    <path android:fillColor="#2B2D42" android:pathData="M540,275a30,30 0 0 1 0,60a30,30 0 0 1 0,-60zM450,375q0,-30 30,-30h120q30,0 30,30c0,40 -90,40 -90,0c0,40 -90,40 -90,0zM450,390c0,40 90,40 90,0c0,40 90,40 90,0V453H450zM405,495q0,-30 30,-30h210q30,0 30,30c0,40 -90,40 -90,0c0,40 -90,40 -90,0c0,40 -90,40 -90,0zM405,510c0,40 90,40 90,0c0,40 90,40 90,0c0,40 90,40 90,0V585H405zM360,627q0,-30 30,-30h300q30,0 30,30c0,40 -90,40 -90,0c0,40 -90,40 -90,0c0,40 -90,40 -90,0c0,40 -90,40 -90,0zM360,642c0,40 90,40 90,0c0,40 90,40 90,0c0,40 90,40 90,0c0,40 90,40 90,0V729H360zM325,741h430a15,15 0 0 1 0,30h-430a15,15 0 0 1 0,-30z" />
</vector>
